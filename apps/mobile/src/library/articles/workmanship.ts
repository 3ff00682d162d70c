import type { ArticleGroup } from "../types"

export const WORKMANSHIP_ARTICLES: ArticleGroup = {
  title: "Laying and grouting",
  articles: [
    {
      slug: "tolerances",
      title: "Tolerances",
      summary: "How far from plumb, level and line is allowed",
      standards: ["TMS 602"],
      body: `
These limits protect the structure. They don't cover veneer, and looks are judged against the accepted sample panel.

## The wall

| Check | Limit | Overall |
|---|---|---|
| Level | ¼ in. in 10 ft | ½ in. |
| Plumb | ¼ in. in 10 ft, ⅜ in. in 20 ft | ½ in. |
| Line | ¼ in. in 10 ft, ⅜ in. in 20 ft | ½ in. |
| Location in plan | ½ in. in 20 ft | ¾ in. |

## Joints and thickness

| Dimension | Under | Over |
|---|---|---|
| Bed joint | ⅛ in. | ⅛ in. |
| Head joint | ¼ in. | ⅜ in. |
| Cavity or collar joint | ¼ in. | ⅜ in. |
| Cross-section | ¼ in. | ½ in. |

The first bed joint may be **¼ to ¾ in.**, or up to 1¼ in. under a fully grouted course. If the footing needs more, have it corrected before you lay.
`,
    },
    {
      slug: "cold-weather",
      title: "Cold weather",
      summary: "What to heat and cover below 40°F",
      standards: ["TMS 602"],
      body: `
Cold-weather rules start below **40°F**. Mortar that freezes while wet loses bond for good.

## While laying

Go by the air temperature. Each row adds to those above it.

| Air, °F | Do this |
|---|---|
| 40 to 32 | Warm the sand or water for mortar at 40 to 120°F |
| 32 to 25 | Warm both. Keep mortar from freezing. Grout at 70 to 120°F |
| 25 to 20 | Heat the masonry to 40°F. Wind breaks over 15 mph |
| 20 and below | Enclose the work and heat it above 32°F |

## Afterward

Go by the forecast daily mean, or by the daily low for grouted work.

| Forecast, °F | For 24 hours |
|---|---|
| 40 to 25 | Weatherproof cover |
| 25 to 20 | Insulating blankets |
| 20 and below | Hold above 32°F |

Below 25°F, protect grouted work for **48 hours**, unless the grout has only Type III cement.

## Never

- Lay units that are icy or colder than 20°F, or lay on a frozen base.
- Heat water or sand past 140°F.
- Add calcium chloride or antifreeze.
`,
    },
    {
      slug: "hot-weather",
      title: "Hot weather",
      summary: "Keeping mortar wet enough to cure",
      standards: ["TMS 602"],
      body: `
Hot-weather rules start above **100°F**, or above **90°F** with wind over 8 mph. Mortar that dries before it cures stays weak.

## While laying

- Keep mortar and grout at **120°F** or cooler.
- Keep the sand pile damp.
- Rinse the mixer, tubs and boards with cool water.
- Spread short beds and set units right away.
- Retemper plain mortar with cool water, and use it within **2 hours**.

## Above 115°F, or 105°F with wind

Also shade the materials and the mixer, and mix with cool water. Ice must melt before the water goes in.

## Afterward

- Mist new work **three times a day for three days**.
- In any season, cover unfinished wall tops, with the cover **2 ft** down each face.

> The crew needs water, shade and rest before the wall does.
`,
    },
    {
      slug: "grouting",
      title: "Grouting",
      summary: "Slump, lifts, pours and cleanouts",
      standards: ["TMS 602", "ASTM C476", "CMHA TEK 3-2A"],
      body: `
A **pour** is the height of wall built before you grout. A **lift** is the grout placed at one time.

## Limits

| Item | Limit |
|---|---|
| Slump | 8 to 11 in. |
| Strength | 2,000 psi or more |
| Time from mixing | 1½ hours |
| Lift | 5 ft 4 in. |
| High lift | 12 ft 8 in. |
| Pour | 24 ft, less in small cells |

A high lift needs a wall that has cured 4 hours, a slump of 10 to 11 in., and no reinforced bond beam partway up.

## Before

- Clear droppings, and knock off mortar fins over **½ in.**
- For a pour over 5 ft 4 in., cut cleanouts at least **3 in.** wide at each bar, and at most 32 in. apart in a solid-grouted wall.
- Have the steel inspected, then close and brace the cleanouts.

## Placing

- Vibrate any pour over **12 in.**, and again once the block has drawn off the water.
- Between pours, stop **1½ in.** below the top of the course to form a key.
`,
    },
    {
      slug: "reinforcement",
      title: "Reinforcement",
      summary: "Bar position, cover and joint wire",
      standards: ["TMS 402 and 602"],
      body: `
A bar only works where the engineer drew it. Hold it with positioners so the grout can't move it. Sizes and lap lengths come from the drawings.

## Position

Depth is measured from the compression face to the center of the bar.

| Specified depth | Allowed error |
|---|---|
| Up to 8 in. | ½ in. |
| Over 8 to 24 in. | 1 in. |
| Over 24 in. | 1¼ in. |

Along the wall, a bar may be **2 in.** off its spacing.

## Clearance and cover

| Where | At least |
|---|---|
| To the unit, fine grout | ¼ in. |
| To the unit, coarse grout | ½ in. |
| Exposed face, to No. 5 | 1½ in. |
| Exposed face, larger bars | 2 in. |

Keep bars free of mud, oil and flaking rust.

## Joint wire

Lap it **6 in.**, keep **⅝ in.** of mortar over it on the weather side, and stop it at movement joints unless the drawings say otherwise.
`,
    },
  ],
}
