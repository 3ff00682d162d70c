import type { ArticleGroup } from "../types"

export const MATERIAL_ARTICLES: ArticleGroup = {
  title: "Materials",
  articles: [
    {
      slug: "mortar-types",
      title: "Mortar types",
      summary: "Mixes, strengths and where each belongs",
      standards: ["ASTM C270", "TMS 602", "NPS Preservation Brief 2"],
      body: `
Use the weakest mortar that carries the load. Mortar harder than the units pushes cracks and spalls into them.

## Mixes by volume

| Type | Cement : lime : sand | Lab psi |
|---|---|---|
| M | 1 : ¼ : 3 to 3¾ | 2,500 |
| S | 1 : ½ : 4 to 4½ | 1,800 |
| N | 1 : 1 : 5 to 6 | 750 |
| O | 1 : 2 : 8 to 9 | 350 |
| K | 1 : 3 : 10 to 12 | 75 |

These are 28-day laboratory strengths, not pass marks for field samples. A job specifies proportions or properties, never both.

## Where each belongs

- **M:** heavy loads and work below grade.
- **S:** reinforced walls, work at grade and paving.
- **N:** veneer, chimneys and most repointing.
- **O:** soft older brick and interior partitions.
- **K:** very soft historic work.

## On the board

- Measure sand with a box or bucket: **2¼ to 3 times** the cement and lime together.
- Machine mix for **3 to 5 minutes**.
- Retemper plain mortar as it dries. Leave colored mortar alone, because water lightens it.
- Throw it out at **2½ hours**, or 2 hours in hot weather.
`,
    },
    {
      slug: "brick-and-block-sizes",
      title: "Brick and block sizes",
      summary: "Nominal sizes and units per square foot",
      standards: ["BIA Technical Notes 10 and 9", "CMHA TEK 4-2A", "ASTM C216 and C90"],
      body: `
A nominal size is the unit plus one joint. Lay out and estimate from nominal sizes: three modular courses make exactly **8 in.**

## Sizes

| Unit | Nominal face, in. | Per 100 sq ft |
|---|---|---|
| Modular | 2⅔ × 8 | 675 |
| Standard | 2⅝ × 8⅜ | 655 |
| Engineer | 3 1/5 × 8 | 563 |
| Closure | 4 × 8 | 450 |
| Roman | 2 × 12 | 600 |
| Norman | 2⅔ × 12 | 450 |
| Engineer Norman | 3 1/5 × 12 | 375 |
| Utility | 4 × 12 | 300 |
| Block | 8 × 16 | 112.5 |

Counts are for one wythe in running bond. Add at least **5%** for cuts and breakage. Block of any width covers the same area.

## Before you lay

- Store units off the ground and under cover.
- Draw from several cubes at once to blend the color.
- Wet brick only when its suction is over **30 g a minute** per 30 sq in.
- Lay block dry. Wet block shrinks and cracks later.
`,
    },
    {
      slug: "bonds",
      title: "Bond patterns",
      summary: "Running, stack, common, Flemish and English",
      standards: ["BIA Technical Notes 10 and 30", "TMS 402"],
      body: `
A stretcher shows its long face. A header shows its end and ties two wythes together.

## Patterns

- **Running:** all stretchers, each course lapped by half a unit. A quarter unit is the least lap that counts.
- **Stack:** head joints line up. Nothing laps, so the wall needs horizontal reinforcement.
- **Common:** running bond with a header course, usually every sixth.
- **Flemish:** headers and stretchers alternate in every course.
- **English:** a course of headers, then a course of stretchers.

## Extra face brick

| Bond | Add | Per 100 sq ft |
|---|---|---|
| Running or stack | None | 675 |
| Common | 1/6 | 788 |
| Flemish | 1/3 | 900 |
| English | 1/2 | 1,013 |

Counts are for modular brick, before waste. In a solid wall, take the same number off the backing brick.

## Layout

Dry-lay the first course and adjust head joints before cutting. Keep cuts at half a unit or more, and keep head joints plumb from course to course.
`,
    },
    {
      slug: "joints",
      title: "Mortar joints",
      summary: "Widths, tooling and which profiles shed water",
      standards: ["TMS 602", "BIA Technical Note 7B"],
      body: `
Most leaks come through head joints that were never filled. Butter the whole end of each brick and shove it into place.

## Widths

| Joint | Allowed |
|---|---|
| Bed, ⅜ in. specified | ¼ to ½ in. |
| Head, ⅜ in. specified | ⅛ to ¾ in. |
| First bed joint | ¼ to ¾ in. |

## Profiles

| Profile | In the weather |
|---|---|
| Concave or V | Best: tooling packs the mortar |
| Weathered | Fair |
| Flush | Poor: not compacted |
| Struck or raked | Poor: the ledge holds water |

## Good practice

- Tool when the mortar is **thumbprint hard**. Early tooling dries light, and late tooling dries dark.
- Don't furrow the bed deeply, and don't slush head joints afterward.
- If a unit moves after the mortar grabs, take it up and lay it in fresh mortar.
`,
    },
  ],
}
