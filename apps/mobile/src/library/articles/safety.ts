import type { ArticleGroup } from "../types"

export const SAFETY_ARTICLES: ArticleGroup = {
  title: "Safety",
  articles: [
    {
      slug: "silica",
      title: "Silica dust",
      summary: "Controls and respirators for cutting and grinding",
      standards: ["OSHA 29 CFR 1926.1153"],
      body: `
Cutting and grinding masonry makes dust too fine to see. It scars the lungs for good.

Over 8 hours, the limit is **50 µg/m³** and the action level is **25**.

## Controls

| Task | Control | Respirator |
|---|---|---|
| Table saw | Water feed | None |
| Handheld saw | Water feed | APF 10 indoors or past 4 hours |
| Grinding joints | Shroud and vacuum | APF 10, or APF 25 past 4 hours |

The grinder's vacuum pulls **25 cfm per inch** of wheel, so 125 cfm for a 5 in. wheel, through a 99% filter.

A fitted half mask is APF 10. A loose powered hood is APF 25.

## The employer provides

- A written exposure control plan, and a competent person to run it.
- Training and respirator fit tests.
- Medical exams for anyone who needs a respirator **30 days** or more a year.

> Clean up wet or with a HEPA vacuum. Don't dry sweep or blow off dust.
`,
    },
    {
      slug: "scaffolds",
      title: "Scaffolds and bracing",
      summary: "Platforms, guardrails and the limited access zone",
      standards: ["OSHA 29 CFR 1926.451", "OSHA 29 CFR 1926.501 and 1926.706"],
      body: `
A competent person inspects the scaffold before every shift. Set it on base plates and mudsills, never on loose block.

## Limits

| Item | Limit |
|---|---|
| Capacity | 4 × the intended load |
| Fall protection | Above 10 ft |
| Top rail | 38 to 45 in. |
| Platform width | 18 in. or more |
| Gaps between planks | 1 in. at most |
| Gap to the wall | 14 in. at most |
| Tie to the building | Above 4 × the base width |
| Most power lines | 10 ft away |

Climb a ladder or stair, not the cross braces. Stack material over the frames, and fit toeboards above anyone working below. On a roof, fall protection starts at **6 ft**.

## Limited access zone

Mark it before laying starts, on the side without scaffold. It runs the wall's full length and reaches out the **wall's height plus 4 ft**. Only the crew building the wall goes in.

Brace any wall over **8 ft** until its permanent supports are in.
`,
    },
  ],
}
