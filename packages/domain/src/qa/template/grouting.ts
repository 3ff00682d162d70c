import { GROUT_LIMITS, REINFORCEMENT_LIMITS } from "../../limits"
import type { SectionDefinition } from "./types"

export const GROUTING_SECTIONS: SectionDefinition[] = [
  {
    code: "II-E",
    part: "II",
    title: "Reinforcement",
    articleSlug: "reinforcement",
    isHiddenWork: true,
    items: [
      {
        text: "Bars are the specified size and grade",
        hint: "Read the rolled marks against the structural drawings",
      },
      {
        text: "Bars are clean",
        hint: "No mud, oil, ice or loose scale; tight rust is fine (TMS 602)",
      },
      {
        text: "Vertical bars are spaced as drawn",
        hint: "Within 2 in. along the wall (TMS 602)",
        measure: {
          label: "Distance from drawn position",
          unit: "in",
          limit: REINFORCEMENT_LIMITS.spacingError,
        },
      },
      {
        text: "Bars sit at the right depth in the wall",
        hint: "± ½ in. for a depth up to 8 in.; ± 1 in. up to 24 in. (TMS 602)",
      },
      {
        text: "Bars are held in position",
        hint: "Tied or in positioners, so that grout cannot move them (TMS 602)",
      },
      {
        text: "Lap splices are long enough",
        hint: "The length on the structural drawings for that bar size",
      },
      {
        text: "Bars stand clear of the units",
        hint: "¼ in. for fine grout, ½ in. for coarse (TMS 602)",
      },
      {
        text: "Bars have enough cover",
        hint: "1½ in. up to No. 5 and 2 in. above, where exposed (TMS 402)",
      },
      {
        text: "Hooks and bends are as detailed",
        hint: "Bent cold in the shop, and not rebent on site (TMS 602)",
      },
      {
        text: "Bond beams are continuous",
        hint: "At the drawn courses, with corner bars lapped both ways",
      },
      {
        text: "Openings have their extra bars",
        hint: "Jamb, sill and lintel bars run past the opening as drawn",
      },
      {
        text: "Joint wire is at the specified spacing",
        hint: "Usually every 16 in., which is every second block course",
      },
      {
        text: "Joint wire is lapped and covered",
        hint: "Laps of 6 in. or more; ⅝ in. of mortar outside (TMS 602)",
        measure: { label: "Wire lap", unit: "in", limit: REINFORCEMENT_LIMITS.jointWireLap },
      },
      {
        text: "Anchor bolts are set as drawn",
        hint: "Size, spacing, embedment and projection, in grouted cells",
      },
    ],
  },
  {
    code: "II-F",
    part: "II",
    title: "Grouting",
    articleSlug: "grouting",
    isHiddenWork: true,
    items: [
      {
        text: "Cells are large enough and line up",
        hint: "A clear vertical space that suits the grout and pour (TMS 602)",
      },
      { text: "Cells are clean", hint: "No droppings, debris or standing water (TMS 602)" },
      {
        text: "Mortar fins are knocked off",
        hint: "None projects more than ½ in. into the cell (TMS 602)",
        measure: { label: "Largest fin", unit: "in", limit: GROUT_LIMITS.finProjection },
      },
      {
        text: "Tall pours have cleanouts",
        hint: "3 in. openings at each bar for pours over 5 ft 4 in. (TMS 602)",
      },
      {
        text: "Cleanouts are closed after inspection",
        hint: "Sealed and braced against the pressure of the grout (TMS 602)",
      },
      {
        text: "The wall has cured enough to grout",
        hint: "At least 4 hours before a high lift (TMS 602)",
      },
      {
        text: "The grout is the specified type",
        hint: "Fine or coarse per the ticket, and never mortar (ASTM C476)",
      },
      {
        text: "Grout slump is in range",
        hint: "8 to 11 in.; at least 10 in. for a high lift (TMS 602)",
        measure: { label: "Slump", unit: "in", limit: GROUT_LIMITS.slump },
      },
      { text: "Grout is placed while fresh", hint: "Within 1½ hours of adding water (TMS 602)" },
      {
        text: "The pour height is within the limit",
        hint: "24 ft at most, and less in small cells (TMS 602)",
        measure: { label: "Pour height", unit: "ft", limit: GROUT_LIMITS.pourHeight },
      },
      {
        text: "The lift height is within the limit",
        hint: "5 ft 4 in.; 12 ft 8 in. only under high-lift rules (TMS 602)",
        measure: { label: "Lift height", unit: "ft", limit: GROUT_LIMITS.liftHeight },
      },
      { text: "Each lift is vibrated", hint: "Mechanically, for any pour over 12 in. (TMS 602)" },
      {
        text: "Each lift is reconsolidated",
        hint: "Again after the water soaks in, while still plastic (TMS 602)",
      },
      {
        text: "Cells are full, with a key between pours",
        hint: "Stop 1½ in. below the top of the course (TMS 602)",
      },
    ],
  },
]
