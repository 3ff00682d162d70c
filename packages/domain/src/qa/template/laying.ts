import { TOLERANCE_LIMITS, WEATHER_LIMITS } from "../../limits"
import type { SectionDefinition } from "./types"

export const LAYING_SECTIONS: SectionDefinition[] = [
  {
    code: "II-A",
    part: "II",
    title: "Mortar",
    articleSlug: "mortar-types",
    items: [
      {
        text: "The mortar is the specified type",
        hint: "M, S, N or O as scheduled for this wall (ASTM C270)",
      },
      {
        text: "Batches are measured",
        hint: "By box, bucket or whole bag, not by the shovel (ASTM C270)",
      },
      {
        text: "The sand ratio is right",
        hint: "2¼ to 3 times the volume of cement plus lime (ASTM C270)",
      },
      {
        text: "Each batch is mixed long enough",
        hint: "3 to 5 minutes in a mechanical mixer (TMS 602)",
      },
      {
        text: "The mixer and boards are clean",
        hint: "No hardened mortar, oil or mud carried into a new batch",
      },
      {
        text: "The pigment dose is the same in every batch",
        hint: "Weighed or pre-bagged, at the sample panel's rate (ASTM C979)",
      },
      {
        text: "Only approved admixtures are used",
        hint: "No calcium chloride, antifreeze or dish soap (TMS 602)",
      },
      {
        text: "The mortar is workable",
        hint: "It spreads easily, clings to a head joint and carries the unit",
      },
      {
        text: "Retempering is controlled",
        hint: "Add water to plain mortar only; colored mortar would lighten",
      },
      {
        text: "Mortar is used while fresh",
        hint: "Discard at 2½ hours, or 2 hours in hot weather (TMS 602)",
      },
    ],
  },
  {
    code: "II-B",
    part: "II",
    title: "Weather",
    articleSlug: "cold-weather",
    items: [
      {
        text: "The air temperature is logged",
        hint: "At the start and middle of each shift; cold rules start below 40°F",
      },
      {
        text: "Units are free of ice and warm enough to lay",
        hint: "20°F or warmer, with no frost or snow (TMS 602)",
        measure: { label: "Unit temperature", unit: "°F", limit: WEATHER_LIMITS.unitTemperature },
      },
      {
        text: "The base is thawed",
        hint: "Heat the footing or last course above freezing first (TMS 602)",
      },
      {
        text: "Sand and water are heated, but not too hot",
        hint: "Heat them in cold weather, to 140°F at most (TMS 602)",
        measure: {
          label: "Sand or water temperature",
          unit: "°F",
          limit: WEATHER_LIMITS.heatedMaterialTemperature,
        },
      },
      {
        text: "The mortar temperature is in range",
        hint: "40°F to 120°F at the mixer (TMS 602)",
        measure: {
          label: "Mortar temperature",
          unit: "°F",
          limit: WEATHER_LIMITS.mortarTemperature,
        },
      },
      {
        text: "A wind break or enclosure is up when needed",
        hint: "Wind over 15 mph below 25°F; a heated enclosure at 20°F (TMS 602)",
      },
      {
        text: "New work is protected from the cold",
        hint: "Cover for 24 h; insulating blankets below 25°F (TMS 602)",
      },
      {
        text: "Hot-weather mixing steps are followed",
        hint: "Damp sand and cool tools above 100°F, or 90°F with wind (TMS 602)",
        articleSlug: "hot-weather",
      },
      {
        text: "New work is fog cured in hot weather",
        hint: "Mist 3 times a day for 3 days (TMS 602)",
        articleSlug: "hot-weather",
      },
      {
        text: "Wall tops are covered when work stops",
        hint: "The cover hangs at least 2 ft down each face",
        measure: { label: "Cover down the face", unit: "ft", limit: WEATHER_LIMITS.coverOverhang },
      },
    ],
  },
  {
    code: "II-C",
    part: "II",
    title: "Laying",
    articleSlug: "joints",
    items: [
      {
        text: "The bond pattern is as drawn",
        hint: "Running bond laps at least a quarter of a unit (TMS 402)",
        articleSlug: "bonds",
      },
      {
        text: "Units are blended",
        hint: "Draw from several cubes at once to avoid patches of color",
      },
      {
        text: "Damaged units are culled",
        hint: "No cracks or chips beyond those in the sample panel",
      },
      {
        text: "High-suction brick is wetted before laying",
        hint: "Only above 30 g a minute per 30 sq in. (ASTM C67)",
      },
      { text: "Block is laid dry", hint: "Wet block shrinks and cracks as it dries (TMS 602)" },
      {
        text: "The first course is fully bedded",
        hint: "Its bed joint is ¼ to ¾ in. thick (TMS 602)",
        measure: { label: "First bed joint", unit: "in", limit: TOLERANCE_LIMITS.firstBedJoint },
      },
      {
        text: "Bed joints are full",
        hint: "No deep furrow; lift a fresh unit to check the contact",
      },
      {
        text: "Head joints are full",
        hint: "Butter the whole end and shove; never slush afterward",
      },
      {
        text: "Webs are bedded where required",
        hint: "In piers, columns and beside grouted cells (TMS 602)",
      },
      {
        text: "Cuts are clean and well placed",
        hint: "Sawn edges where they show, and no slivers at jambs or corners",
      },
      {
        text: "Disturbed units are relaid in fresh mortar",
        hint: "Tapping a unit after the mortar stiffens breaks its bond",
      },
      {
        text: "Corners and intersections are tied together",
        hint: "Bonded, strapped or wired as drawn (TMS 402)",
        articleSlug: "bonds",
      },
      {
        text: "Joints are tooled at the right time",
        hint: "When thumbprint hard, at the same stiffness all day (TMS 602)",
      },
      {
        text: "The joint profile is as specified",
        hint: "Concave unless noted; raked joints hold water (TMS 602)",
      },
    ],
  },
  {
    code: "II-D",
    part: "II",
    title: "Tolerances",
    articleSlug: "tolerances",
    items: [
      {
        text: "Bed joints are within tolerance",
        hint: "⅜ in. ± ⅛, so ¼ to ½ in. (TMS 602)",
        measure: { label: "Bed joint", unit: "in", limit: TOLERANCE_LIMITS.bedJoint },
      },
      {
        text: "Head joints are within tolerance",
        hint: "⅜ in. − ¼ or + ⅜, so ⅛ to ¾ in. (TMS 602)",
        measure: { label: "Head joint", unit: "in", limit: TOLERANCE_LIMITS.headJoint },
      },
      {
        text: "Cavity width is within tolerance",
        hint: "The drawn cavity or collar joint, − ¼ or + ⅜ in. (TMS 602)",
      },
      {
        text: "Courses are level",
        hint: "Within ¼ in. over 10 ft, and ½ in. overall (TMS 602)",
        measure: {
          label: "Out of level in 10 ft",
          unit: "in",
          limit: TOLERANCE_LIMITS.levelIn10Feet,
        },
      },
      {
        text: "The top of a bearing wall is level",
        hint: "Within ¼ in. over 10 ft, and ½ in. overall (TMS 602)",
        measure: {
          label: "Top out of level in 10 ft",
          unit: "in",
          limit: TOLERANCE_LIMITS.levelIn10Feet,
        },
      },
      {
        text: "The wall is plumb",
        hint: "Within ¼ in. over 10 ft, ⅜ in. over 20 ft (TMS 602)",
        measure: {
          label: "Out of plumb in 10 ft",
          unit: "in",
          limit: TOLERANCE_LIMITS.plumbIn10Feet,
        },
      },
      {
        text: "The wall is true to a line",
        hint: "Within ¼ in. over 10 ft, ⅜ in. over 20 ft (TMS 602)",
        measure: {
          label: "Out of line in 10 ft",
          unit: "in",
          limit: TOLERANCE_LIMITS.lineIn10Feet,
        },
      },
      {
        text: "Wall and pier thickness is within tolerance",
        hint: "The drawn cross-section, − ¼ or + ½ in. (TMS 602)",
      },
      {
        text: "The wall stands where it is drawn",
        hint: "Within ½ in. over 20 ft, and ¾ in. overall (TMS 602)",
        measure: {
          label: "Out of position in 20 ft",
          unit: "in",
          limit: TOLERANCE_LIMITS.locationIn20Feet,
        },
      },
      {
        text: "Openings are the right size and square",
        hint: "The drawn size, − ¼ or + ½ in., with equal diagonals (TMS 602)",
      },
    ],
  },
]
