import type { SectionDefinition } from "./types"

export const COMPLETION_SECTIONS: SectionDefinition[] = [
  {
    code: "IV-A",
    part: "IV",
    title: "Tests",
    items: [
      {
        text: "Mortar tests are done and acceptable",
        hint: "Compare with the preconstruction batch, not C270 values (ASTM C780)",
        articleSlug: "mortar-types",
      },
      {
        text: "Grout tests meet the specified strength",
        hint: "At least 2,000 psi at 28 days (ASTM C1019)",
        articleSlug: "grouting",
      },
      {
        text: "Unit or prism tests confirm the design strength",
        hint: "At or above the specified f′m (ASTM C140, C1314)",
      },
      {
        text: "Specimens were handled properly",
        hint: "Labeled, left undisturbed, and kept from frost and drying",
      },
      {
        text: "Anchor pull tests passed",
        hint: "The number and load that the engineer specified",
        articleSlug: "ties",
      },
      {
        text: "The cavity drains in a water test",
        hint: "Water poured on the flashing leaves by the weeps (ASTM C1715)",
        articleSlug: "flashing-and-weeps",
      },
      {
        text: "Inspection reports are complete",
        hint: "One signed report for each hold point and special inspection",
      },
      {
        text: "Every failed test is closed out",
        hint: "Retested, repaired, or accepted in writing by the engineer",
      },
    ],
  },
  {
    code: "IV-B",
    part: "IV",
    title: "Cleaning",
    articleSlug: "efflorescence-and-cleaning",
    items: [
      {
        text: "Mortar cured before cleaning",
        hint: "Usually 7 days, and longer in the cold (BIA Note 20)",
      },
      {
        text: "A trial patch was cleaned and accepted",
        hint: "Judge it dry, about a week later (BIA Note 20)",
      },
      {
        text: "The surroundings are protected",
        hint: "Cover glass, metal, limestone, plants and cars",
      },
      {
        text: "The wall is soaked before cleaner goes on",
        hint: "Keep the masonry below the work wet too (BIA Note 20)",
      },
      {
        text: "The cleaner suits the units",
        hint: "As the unit maker advises; no raw muriatic acid (BIA Note 20)",
      },
      {
        text: "Water pressure is low enough",
        hint: "A fan tip, at no more than the trial patch's pressure",
      },
      {
        text: "The wall is rinsed thoroughly",
        hint: "From the top down, before the cleaner can dry",
      },
      { text: "Runoff is contained", hint: "Neutralized, and kept out of storm drains" },
      {
        text: "Any water repellent is breathable",
        hint: "Silane or siloxane on a dry wall, never a film (BIA Note 6A)",
      },
    ],
  },
  {
    code: "IV-C",
    part: "IV",
    title: "Final look",
    items: [
      {
        text: "The finished work matches the sample panel",
        hint: "Judge color and joints dry, in even daylight",
      },
      {
        text: "No chips or cracks show",
        hint: "Seen from 15 ft for Type FBX, 20 ft for FBS (ASTM C216)",
        articleSlug: "cracks",
      },
      {
        text: "Joints have no holes or voids",
        hint: "Line pin holes and gaps are pointed and tooled",
        articleSlug: "joints",
      },
      {
        text: "The face is free of stains",
        hint: "No mortar smears, acid burn or efflorescence",
        articleSlug: "efflorescence-and-cleaning",
      },
      {
        text: "Weeps are still open",
        hint: "Not blocked by sealant, paint, mulch or paving",
        articleSlug: "flashing-and-weeps",
      },
      {
        text: "Perimeter sealants are complete",
        hint: "Unbroken around windows and doors, and at other materials",
        articleSlug: "movement-joints",
      },
      { text: "Penetrations are sealed", hint: "Pipes, vents, fixtures and scaffold tie holes" },
    ],
  },
  {
    code: "IV-D",
    part: "IV",
    title: "Handover",
    items: [
      { text: "The punch list is complete", hint: "Each item is corrected and checked again" },
      {
        text: "Damage to adjacent work is repaired",
        hint: "Compare with the photos taken before work started",
      },
      {
        text: "The site is cleared",
        hint: "Scaffold, debris, washout and spare materials are gone",
      },
      {
        text: "Record drawings and photos are delivered",
        hint: "They show changes, and the work that is now hidden",
      },
      {
        text: "Warranty and care notes are handed over",
        hint: "With the brick name, mortar mix and sealant used",
      },
      {
        text: "The owner has walked through the work",
        hint: "Their questions are answered and any requests are noted",
      },
    ],
  },
]
