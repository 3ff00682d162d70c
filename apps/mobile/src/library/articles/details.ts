import type { ArticleGroup } from "../types"

export const DETAIL_ARTICLES: ArticleGroup = {
  title: "Details",
  articles: [
    {
      slug: "ties",
      title: "Veneer ties",
      summary: "Spacing, embedment and the air space",
      standards: ["TMS 402", "IRC R703.8", "BIA Technical Note 44B"],
      body: `
Ties carry wind from the veneer to the backing. Fasten them to studs or masonry, never to sheathing alone.

## Spacing

| Measure | At most |
|---|---|
| Wall per tie | 2.67 sq ft |
| In high wind or seismic areas | 2 sq ft |
| Across | 32 in. |
| Up | 24 in. |

TMS 402 allows 25 in. up. The area rules too: ties 32 in. across can be only 12 in. apart going up. **16 by 24 in.** meets the ordinary limits.

Around an opening over 16 in., add ties within **12 in.** of the edge, at most 3 ft apart.

## In the joint

- Embed each tie **1½ in.**, with **⅝ in.** of mortar between it and the face.
- Don't use corrugated ties on steel studs.

## Air space

Keep at least **1 in.**, and 2 in. where you can. Ordinary ties span up to 4½ in. Bevel the bed away from the cavity to keep droppings out.
`,
    },
    {
      slug: "flashing-and-weeps",
      title: "Flashing and weeps",
      summary: "Getting water back out of the wall",
      standards: ["IRC R703.8", "TMS 402", "BIA Technical Note 7"],
      body: `
Rain gets through one wythe of brick. Flashing catches it, and weeps let it out.

## Where to flash

At the base above finished grade, over every opening, under sills and copings, at shelf angles, and where a roof meets the wall.

| Detail | At least |
|---|---|
| Turned up the backing | 8 in. |
| Laps, sealed | 6 in. |
| End dams | 1 in. |
| Sill slope | 15° |

Lap the water barrier over the top edge, and bring the front edge out to a drip.

## Weeps

Set them directly on the flashing, at least **3/16 in.** wide.

| Weep | Spacing, at most |
|---|---|
| Any, by code | 33 in. |
| Open head joint, advised | 24 in. |
| Wick, advised | 16 in. |

> Never caulk, point or bury a weep. Stains below a floor line often mean a blocked weep or a missing end dam.
`,
    },
    {
      slug: "movement-joints",
      title: "Movement joints",
      summary: "Expansion joints in brick, control joints in block",
      standards: ["BIA Technical Note 18A", "CMHA TEK 10-2"],
      body: `
Clay brick grows with age, so it needs **expansion joints** that can close. Block shrinks, so it needs **control joints** that can open.

## Spacing

| Wall | At most |
|---|---|
| Brick, few openings | 25 ft |
| Brick, many openings | 20 ft |
| Block, wire at 16 in. | 1½ × its height, up to 25 ft 4 in. |

## Where they go

- Near corners, offsets and changes in height or thickness.
- In block, within half the usual spacing of a corner.
- Under each shelf angle, with **¼ in.** clear.
- In brick parapets, add or widen joints when they are over 15 ft apart.

## Building them

Keep an expansion joint free of mortar for its whole depth: one lump makes it solid. Stop joint wire on each side. Seal over a backer rod, so the sealant sticks to two sides only.
`,
    },
    {
      slug: "lintels",
      title: "Lintels",
      summary: "Bearing, shoring and rusting steel",
      standards: ["TMS 402", "IRC R703.8", "BIA Technical Note 31B"],
      body: `
Take a lintel's size from the drawings or the code's span table. Don't guess it from the one you removed.

| Item | Limit |
|---|---|
| Bearing, each end | 4 in. or more |
| Often specified | 8 in. |
| Deflection | Span ÷ 600 |

Span ÷ 600 is about **⅛ in.** over 6 ft.

## Setting one

- Bed both ends level on solid or grouted masonry.
- Use galvanized or coated steel, and touch up cut ends.
- Flash over it, with end dams and weeps.
- Leave shoring in until the masonry above has cured.

## On an old wall

Rust takes up several times the room of the steel it came from. Look for a lifted bed joint running out from the top corners of the opening.

- **Surface rust:** clean and paint.
- **Lifted brick or sag:** shore, replace and flash.
- **Dropped arch units:** keep people away, shore and rebuild.
`,
    },
    {
      slug: "chimneys",
      title: "Chimneys",
      summary: "The 3-2-10 rule, crowns, liners and crickets",
      standards: ["IRC R1003", "ASTM C1283", "BIA Technical Note 19B"],
      body: `
## Height: 3-2-10

The top stands **3 ft** above the high side of the roof opening, and **2 ft** above any part of the building within **10 ft**. The taller result rules.

## Stack

- Walls are at least **4 in.** of solid masonry.
- Keep **2 in.** from combustibles, or 1 in. for a chimney wholly outside the house.
- Set liners in refractory mortar, struck smooth inside.

## Crown

| Detail | Size |
|---|---|
| Thickness | 2 in. or more |
| Slope | 10° |
| Overhang | 2 in. or more |
| Drip groove | 1½ in. from the wall |
| Liner above the crown | 4 in. at most |

Leave a sealed gap around the liner. It grows when hot and cracks a crown that grips it.

## Cricket

A chimney over **30 in.** wide along the ridge needs one, unless it straddles the ridge.

| Roof pitch | Cricket height |
|---|---|
| 12 in 12 | 1/2 the width |
| 8 in 12 | 1/3 the width |
| 6 in 12 | 1/4 the width |
| 4 in 12 | 1/6 the width |
| 3 in 12 | 1/8 the width |

> A blocked flue or a broken liner can put fire or carbon monoxide in the house. Tell the owner to stop using it.
`,
    },
    {
      slug: "steps",
      title: "Steps",
      summary: "Risers, treads, slope and handrails",
      standards: ["IRC R311.7"],
      body: `
People trip on the one riser that differs. Measure from finished surface to finished surface and divide the rise evenly.

## Limits for houses

| Item | Limit |
|---|---|
| Riser | 7¾ in. at most |
| Tread | 10 in. or more |
| Tread with no nosing | 11 in. or more |
| Difference in a flight | ⅜ in. at most |
| Slope | 2% at most |
| Handrail | From 4 risers |

Commercial stairs have tighter limits.

## Building them

- Put the footing below frost depth.
- Pitch each tread outward, up to about **¼ in. per foot**.
- Bed treads fully. Voids hold water and freeze.
- Count the tread's thickness and its bed in the first and last risers.
- Anchor railings in solid masonry, and seal around the posts.
`,
    },
  ],
}
