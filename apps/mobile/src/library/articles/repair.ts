import type { ArticleGroup } from "../types"

export const REPAIR_ARTICLES: ArticleGroup = {
  title: "Repair and cleaning",
  articles: [
    {
      slug: "repointing",
      title: "Repointing",
      summary: "Cutting out, matching mortar and packing joints",
      standards: ["NPS Preservation Brief 2", "BIA Technical Note 46"],
      body: `
Repoint when joints have worn back about **¼ in.**, and fix the leak first. Once a quarter to a half of the joints have failed, doing the whole wall may cost less.

## Choose the mortar

It must be softer and more open to vapor than the units, and no harder than the old mortar.

| Units | Ordinary wall | Severe exposure |
|---|---|---|
| Hard brick, granite | N | S |
| Molded brick, limestone | O | N |
| Soft handmade brick | K | O |

In a sheltered spot, go one type softer than for an ordinary wall, down to plain lime and sand.

## Do the work

1. Cut back **2 to 2½ joint widths**, and on to sound mortar: ¾ in. or more for a ⅜ in. joint.
2. Use a grinder only on bed joints in hard mortar. Chisel the head joints.
3. Rinse the joints, and leave them damp with no standing water.
4. Pack in **¼ in.** layers, each thumbprint hard before the next.
5. Tool to match the old joints.
6. Keep lime mortar damp for **3 days**.

Work while the wall is between **40 and 95°F**, and have a trial area approved first.
`,
    },
    {
      slug: "cracks",
      title: "Cracks",
      summary: "Reading width and pattern",
      standards: ["BRE Digest 251", "BIA Technical Notes 18 and 46"],
      body: `
Find out why the wall cracked before you fill it. Mark the ends, date them, and gauge the width over a few months.

## Width

| Category | Width | Repair |
|---|---|---|
| 0 | Under 0.1 mm | None |
| 1 | To 1 mm (1/32 in.) | Cosmetic |
| 2 | To 5 mm (3/16 in.) | Fill or repoint |
| 3 | To 15 mm (9/16 in.) | Open up and patch |
| 4 | To 25 mm (about 1 in.) | Rebuild sections |
| 5 | Over 25 mm | Structural |

Several cracks near 3 mm count as category 3. The scale ranks ease of repair in low-rise houses, so width alone doesn't settle it.

## Pattern

- **Stepped or diagonal:** often settlement.
- **Vertical at a corner:** brick growing with no expansion joint.
- **Level with a lintel:** rusting steel.
- **Horizontal in a foundation:** soil pressure.
- **Evenly spaced in block:** shrinkage.

> Call an engineer for a wall that bulges or leans, or a crack that is growing, offset, or over 15 mm.
`,
    },
    {
      slug: "efflorescence-and-cleaning",
      title: "Efflorescence and cleaning",
      summary: "White deposits, stains and safe washing",
      standards: ["BIA Technical Notes 20, 23A and 6A"],
      body: `
Efflorescence is salt that water carried to the surface. On new work it usually weathers away. If it keeps coming back, water is getting in.

## Removing it

1. Find the water: copings, sills, flashing, gutters or soil.
2. Let the wall dry, then brush it with a stiff fiber brush.
3. Rinse off what remains with clean water.

## Cleaning new work

1. Let the mortar cure, usually about **7 days**.
2. Try the method on a patch and let it dry.
3. Cover glass, metal, stone and plants.
4. Scrape off lumps with a wooden paddle.
5. Soak the wall, apply the cleaner that the brick's maker advises, and rinse from the top down.

Use a fan tip at the lowest pressure that works, and collect the runoff.

## Avoid

- Raw muriatic acid, and any acid on limestone or marble.
- Sandblasting and steel brushes.
- Film-forming sealers. They trap water and spall the face. A repellent must let vapor out.
`,
    },
  ],
}
