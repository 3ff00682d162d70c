import { CHIMNEY_LIMITS, REPOINTING_LIMITS, STEP_LIMITS } from "../../limits"
import type { SectionDefinition } from "./types"

export const RESTORATION_SECTIONS: SectionDefinition[] = [
  {
    code: "III-E",
    part: "III",
    title: "Chimneys",
    articleSlug: "chimneys",
    items: [
      {
        text: "The chimney is tall enough",
        hint: "3 ft above the roof, 2 ft above anything within 10 ft (IRC R1003.9)",
        measure: {
          label: "Height above the roof",
          unit: "ft",
          limit: CHIMNEY_LIMITS.heightAboveRoof,
        },
      },
      {
        text: "Chimney walls are thick enough",
        hint: "At least 4 in. nominal, solid or grouted full (IRC R1003.10)",
      },
      {
        text: "The flue is lined from end to end",
        hint: "Sized for the appliance, with no cracked tiles (IRC R1003.11)",
      },
      {
        text: "Liner joints are tight and smooth",
        hint: "Laid in refractory mortar and struck flush inside (IRC R1003.12)",
      },
      {
        text: "Combustibles are kept clear",
        hint: "2 in. indoors, 1 in. for an exterior chimney (IRC R1003.18)",
      },
      {
        text: "The crown is thick enough",
        hint: "At least 2 in. of concrete or stone at the edge (ASTM C1283)",
        measure: { label: "Crown thickness", unit: "in", limit: CHIMNEY_LIMITS.crownThickness },
      },
      {
        text: "The crown sheds water",
        hint: "It slopes about 10° away from the flue (ASTM C1283)",
      },
      {
        text: "The crown overhangs, with a drip groove",
        hint: "At least 2 in. past the face (ASTM C1283)",
        measure: { label: "Overhang", unit: "in", limit: CHIMNEY_LIMITS.crownOverhang },
      },
      {
        text: "A bond break separates crown and liner",
        hint: "A sealed gap lets the hot liner grow (IRC R1003.9.1)",
      },
      {
        text: "Counterflashing is let into the joints",
        hint: "Stepped, sealed and lapped over the base flashing",
      },
      {
        text: "A wide chimney has a cricket",
        hint: "Needed over 30 in. wide, measured along the ridge (IRC R1003.20)",
      },
      {
        text: "The flue is clear and has a rain cap",
        hint: "No droppings inside, and the cap does not choke the draft",
      },
    ],
  },
  {
    code: "III-F",
    part: "III",
    title: "Repointing",
    articleSlug: "repointing",
    items: [
      {
        text: "The cause of the damage is fixed first",
        hint: "Leaks, gutters, drainage or movement (Preservation Brief 2)",
        articleSlug: "cracks",
      },
      {
        text: "The extent of the work is marked and agreed",
        hint: "Joints that are cracked, loose or eroded ¼ in. or more",
      },
      {
        text: "The new mortar is compatible",
        hint: "Softer than the units, no harder than the old (Preservation Brief 2)",
        articleSlug: "mortar-types",
      },
      {
        text: "A trial area is accepted",
        hint: "It shows the cutting, color and finish (Preservation Brief 2)",
      },
      {
        text: "Joints are cut back far enough",
        hint: "Twice the width: ¾ in. for a ⅜ in. joint (Preservation Brief 2)",
        measure: {
          label: "Depth in a ⅜ in. joint",
          unit: "in",
          limit: REPOINTING_LIMITS.standardJointDepth,
        },
      },
      {
        text: "The edges of the units are unharmed",
        hint: "No grinder overcuts; cut head joints by hand (Preservation Brief 2)",
      },
      {
        text: "Joints are rinsed before filling",
        hint: "Free of dust, and damp with no standing water",
      },
      {
        text: "Pointing mortar is prehydrated",
        hint: "Mixed damp and rested before the last water goes in (ASTM C270)",
      },
      {
        text: "Mortar is packed in thin layers",
        hint: "¼ in. each, thumbprint hard before the next (Preservation Brief 2)",
        measure: { label: "Layer thickness", unit: "in", limit: REPOINTING_LIMITS.layerThickness },
      },
      {
        text: "New joints match the original profile",
        hint: "Not feathered over worn edges (Preservation Brief 2)",
        articleSlug: "joints",
      },
      { text: "New pointing is cured damp", hint: "Keep lime mortar damp and shaded for 3 days" },
      {
        text: "Replacement units match the originals",
        hint: "In size, color, texture and hardness, with full joints all round",
      },
      {
        text: "Crack stitching is installed as specified",
        hint: "Bar length, spacing and grout follow the maker's instructions",
        articleSlug: "cracks",
      },
    ],
  },
  {
    code: "III-G",
    part: "III",
    title: "Steps and stone",
    articleSlug: "steps",
    items: [
      {
        text: "Steps stand on a sound footing",
        hint: "On undisturbed soil, below the frost line (IRC R403.1)",
      },
      {
        text: "Risers are not too tall",
        hint: "7¾ in. at most (IRC R311.7)",
        measure: { label: "Tallest riser", unit: "in", limit: STEP_LIMITS.riserHeight },
      },
      {
        text: "Risers are uniform",
        hint: "Tallest and shortest differ by ⅜ in. at most (IRC R311.7)",
        measure: {
          label: "Tallest less shortest riser",
          unit: "in",
          limit: STEP_LIMITS.riserVariation,
        },
      },
      {
        text: "Treads are deep enough",
        hint: "At least 10 in., from nosing to nosing (IRC R311.7)",
        measure: { label: "Shallowest tread", unit: "in", limit: STEP_LIMITS.treadDepth },
      },
      {
        text: "Treads and landings drain",
        hint: "Away from the house, at a slope of 2% at most (IRC R311.7)",
      },
      {
        text: "Treads and pavers are fully bedded",
        hint: "No rocking, and no hollow sound when tapped",
      },
      {
        text: "Railings are anchored solidly",
        hint: "A handrail is needed from 4 risers (IRC R311.7)",
      },
      {
        text: "Stone is bedded and anchored as drawn",
        hint: "On its natural bed, with anchors that will not rust",
      },
    ],
  },
]
