import { MOVEMENT_JOINT_LIMITS, VENEER_LIMITS } from "../../limits"
import type { SectionDefinition } from "./types"

export const DETAIL_SECTIONS: SectionDefinition[] = [
  {
    code: "III-A",
    part: "III",
    title: "Ties and cavity",
    articleSlug: "ties",
    isHiddenWork: true,
    items: [
      { text: "Ties suit the backing", hint: "Corrugated ties go on wood framing only (TMS 402)" },
      {
        text: "Ties are spaced closely enough",
        hint: "32 in. across, 24 in. up, one per 2.67 sq ft (IRC R703.8)",
        measure: {
          label: "Spacing across the wall",
          unit: "in",
          limit: VENEER_LIMITS.tieHorizontalSpacing,
        },
      },
      {
        text: "Openings have extra ties",
        hint: "Within 12 in. of the edge, at most 3 ft apart (IRC R703.8)",
        measure: {
          label: "Distance from the opening",
          unit: "in",
          limit: VENEER_LIMITS.tieDistanceFromOpening,
        },
      },
      {
        text: "Tie fasteners reach the structure",
        hint: "Corrosion resistant, into studs or concrete, not just sheathing",
      },
      {
        text: "Ties are embedded in the bed joint",
        hint: "At least 1½ in., with ⅝ in. of mortar cover (TMS 402)",
        measure: { label: "Embedment", unit: "in", limit: VENEER_LIMITS.tieEmbedment },
      },
      {
        text: "The air space is wide enough",
        hint: "1 to 4½ in.; 2 in. is easier to keep clear (TMS 402)",
        measure: { label: "Air space", unit: "in", limit: VENEER_LIMITS.airSpace },
      },
      {
        text: "The cavity is clear of mortar",
        hint: "No bridges on the ties, and no droppings on the flashing",
      },
      {
        text: "The water barrier is continuous",
        hint: "Lapped to shed water, and over the top of the flashing (IRC R703.2)",
        articleSlug: "flashing-and-weeps",
      },
      {
        text: "Cavity insulation is tight to the backing",
        hint: "Joints butted, boards secured, and the air space left open",
      },
    ],
  },
  {
    code: "III-B",
    part: "III",
    title: "Flashing and weeps",
    articleSlug: "flashing-and-weeps",
    isHiddenWork: true,
    items: [
      {
        text: "The base of the wall is flashed",
        hint: "Continuous, above finished grade (IRC R703.8)",
      },
      {
        text: "Window and door heads are flashed",
        hint: "Over the lintel, and past both of its ends (IRC R703.8)",
      },
      {
        text: "Sills are flashed",
        hint: "Under the sill, for the full width of the opening (IRC R703.8)",
      },
      {
        text: "Shelf angles are flashed",
        hint: "Continuous, and protected where it crosses bolts (IRC R703.8)",
      },
      {
        text: "Roof-to-wall junctions are flashed",
        hint: "Through-wall flashing steps with the roof, above the counterflashing",
      },
      {
        text: "Flashing turns up the backing",
        hint: "At least 8 in., with its top edge fastened (BIA Note 7)",
        measure: { label: "Upturn", unit: "in", limit: VENEER_LIMITS.flashingUpturn },
      },
      {
        text: "Flashing laps are sealed",
        hint: "At least 6 in., with compatible sealant (BIA Note 7)",
        measure: { label: "Flashing lap", unit: "in", limit: VENEER_LIMITS.flashingLap },
      },
      {
        text: "Flashing is continuous at corners",
        hint: "Preformed, or folded and sealed, with no open cut",
      },
      {
        text: "End dams close each run of flashing",
        hint: "Turned up at least 1 in. into a head joint (BIA Note 7)",
        measure: { label: "End dam height", unit: "in", limit: VENEER_LIMITS.endDamHeight },
      },
      {
        text: "Flashing reaches the face with a drip",
        hint: "Never stopped short inside the joint (BIA Note 7)",
      },
      {
        text: "Weeps are spaced closely enough",
        hint: "33 in. at most; 24 in. is good practice (IRC R703.8)",
        measure: { label: "Weep spacing", unit: "in", limit: VENEER_LIMITS.weepSpacing },
      },
      {
        text: "Weeps are open and sit on the flashing",
        hint: "At least 3/16 in. across, with no mortar under them (IRC R703.8)",
      },
    ],
  },
  {
    code: "III-C",
    part: "III",
    title: "Movement joints",
    articleSlug: "movement-joints",
    items: [
      {
        text: "Brick expansion joints are close enough",
        hint: "25 ft at most; 20 ft with many openings (BIA Note 18A)",
        measure: {
          label: "Expansion joint spacing",
          unit: "ft",
          limit: MOVEMENT_JOINT_LIMITS.brickSpacing,
        },
      },
      {
        text: "Block control joints are close enough",
        hint: "The lesser of 1½ × wall height and 25 ft 4 in. (CMHA TEK 10-2)",
        measure: {
          label: "Control joint spacing",
          unit: "ft",
          limit: MOVEMENT_JOINT_LIMITS.blockSpacing,
        },
      },
      {
        text: "Joints are placed near corners and openings",
        hint: "Also at offsets and changes of height (BIA Note 18A)",
      },
      {
        text: "There is a soft joint under each shelf angle",
        hint: "At least ¼ in. clear (BIA Note 18A)",
        measure: {
          label: "Gap under the angle",
          unit: "in",
          limit: MOVEMENT_JOINT_LIMITS.shelfAngleGap,
        },
      },
      {
        text: "Expansion joints are free of mortar",
        hint: "Open through the wythe, so that the brick can grow",
      },
      {
        text: "Joint wire stops at movement joints",
        hint: "Bond beam bars run through only where the drawings say so",
      },
      {
        text: "Backer rod is set at an even depth",
        hint: "About 25% wider than the joint, and not punctured (ASTM C1193)",
      },
      {
        text: "Joint sealant is bonded and tooled",
        hint: "About half as deep as wide, stuck to two sides only (ASTM C1193)",
      },
    ],
  },
  {
    code: "III-D",
    part: "III",
    title: "Openings and tops",
    articleSlug: "lintels",
    items: [
      {
        text: "Lintels are the scheduled size",
        hint: "Right for the span, with deflection within span/600 (TMS 402)",
      },
      {
        text: "Lintels have enough bearing",
        hint: "At least 4 in. at each end; many jobs ask for 8 in. (TMS 402)",
        measure: { label: "Shorter bearing", unit: "in", limit: VENEER_LIMITS.lintelBearing },
      },
      {
        text: "Steel is protected from rust",
        hint: "Galvanized or primed and painted, with cuts touched up",
      },
      {
        text: "Shoring stays until the masonry has cured",
        hint: "Under arches, masonry lintels and long spans",
      },
      {
        text: "Shelf angles are fixed as drawn",
        hint: "Bolts tight, shims full height, and gaps between lengths",
      },
      {
        text: "Arches are built true",
        hint: "Even, full joints, with solid abutments to take the thrust",
      },
      {
        text: "Sills slope away from the wall",
        hint: "At least 15°, with a drip past the face (BIA Note 36)",
        articleSlug: "flashing-and-weeps",
      },
      {
        text: "Copings are anchored",
        hint: "Doweled or strapped as drawn, on a full bed",
        articleSlug: "flashing-and-weeps",
      },
      {
        text: "Copings are flashed and have drips",
        hint: "Through-wall flashing below, sealed at each dowel (BIA Note 36A)",
        articleSlug: "flashing-and-weeps",
      },
    ],
  },
]
