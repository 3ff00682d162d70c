import { SCAFFOLD_LIMITS } from "../../limits"
import type { SectionDefinition } from "./types"

export const PREPARATION_SECTIONS: SectionDefinition[] = [
  {
    code: "I-A",
    part: "I",
    title: "Documents",
    items: [
      {
        text: "Current drawings and specifications are on site",
        hint: "Check the revision date against the latest issue and addenda",
      },
      {
        text: "Permits are issued and posted",
        hint: "Building, sidewalk and historic district, as the job requires",
      },
      {
        text: "Brick, block and stone submittals are approved",
        hint: "Test reports show ASTM C216 for face brick, C90 for block",
        articleSlug: "brick-and-block-sizes",
      },
      {
        text: "The mortar mix is approved",
        hint: "By proportion or by property, never both (ASTM C270)",
        articleSlug: "mortar-types",
      },
      {
        text: "The grout mix is approved",
        hint: "Fine or coarse, at least 2,000 psi (ASTM C476)",
        articleSlug: "grouting",
      },
      {
        text: "Reinforcing shop drawings are approved",
        hint: "They show bar sizes, laps, bends and bond beams",
        articleSlug: "reinforcement",
      },
      {
        text: "Accessory product data is approved",
        hint: "Covers ties, anchors, flashing, weeps and sealant",
      },
      {
        text: "A cold and hot weather plan is on file",
        hint: "Needed below 40°F, and above 100°F or 90°F with wind (TMS 602)",
        articleSlug: "cold-weather",
      },
      {
        text: "An inspection and test plan is agreed",
        hint: "It names the hold points, the tests and who calls for them",
      },
    ],
  },
  {
    code: "I-B",
    part: "I",
    title: "People and samples",
    items: [
      {
        text: "The masons are qualified for this work",
        hint: "Foreman's references and any certificates that the contract asks for",
      },
      { text: "A testing agency is engaged", hint: "Qualified for masonry testing (ASTM C1093)" },
      {
        text: "The pre-work meeting was held",
        hint: "Minutes record the sequence, the hold points and who attended",
      },
      {
        text: "The sample panel is accepted",
        hint: "At least 4 ft by 4 ft, kept until the job is done (TMS 602)",
      },
      {
        text: "Color and joint profile match the existing work",
        hint: "Compare dry, in daylight, beside a cleaned area",
        articleSlug: "joints",
      },
      {
        text: "Other trades' built-in items are coordinated",
        hint: "Sleeves, conduit, frames and embeds are located before laying",
      },
    ],
  },
  {
    code: "I-C",
    part: "I",
    title: "Site and supports",
    items: [
      {
        text: "Existing damage is photographed",
        hint: "Dated photos of walls, roof, paving and planting before work starts",
      },
      {
        text: "Hazardous materials are checked",
        hint: "Test old paint for lead, and old caulk and flashing for asbestos",
      },
      {
        text: "The footing or shelf is level",
        hint: "The first bed joint must come out ¼ to ¾ in. (TMS 602)",
        articleSlug: "tolerances",
      },
      {
        text: "The bearing surface is clean",
        hint: "No laitance, mud, loose aggregate or ice (TMS 602)",
      },
      {
        text: "Dowels are placed to suit the cells",
        hint: "Size and spacing as drawn, each one inside a cell to be grouted",
        articleSlug: "reinforcement",
      },
      {
        text: "The layout matches the drawings",
        hint: "Wall lines, corners and openings are marked and the diagonals agree",
      },
      {
        text: "Coursing is set out",
        hint: "The story pole meets sills and heads; 3 modular courses make 8 in.",
        articleSlug: "brick-and-block-sizes",
      },
      {
        text: "The backing is ready",
        hint: "Sound, plumb, and with its sheathing fastened and inspected",
      },
    ],
  },
  {
    code: "I-D",
    part: "I",
    title: "Materials",
    items: [
      {
        text: "Brick matches the approved submittal",
        hint: "Type, size and color; Grade SW where it freezes (ASTM C216)",
        articleSlug: "brick-and-block-sizes",
      },
      {
        text: "Block matches the approved submittal",
        hint: "Width, weight class and strength are on the ticket (ASTM C90)",
        articleSlug: "brick-and-block-sizes",
      },
      {
        text: "Stone is sound and as specified",
        hint: "Right type, thickness and finish, with no open seams",
      },
      {
        text: "Cement and lime are the specified types",
        hint: "Fresh and free of lumps (ASTM C150, C91, C207)",
        articleSlug: "mortar-types",
      },
      {
        text: "Sand is clean and well graded",
        hint: "One source for the whole job, free of clay and salt (ASTM C144)",
        articleSlug: "mortar-types",
      },
      {
        text: "Water and admixtures are suitable",
        hint: "Water fit to drink; admixtures in labeled containers (ASTM C1384)",
      },
      {
        text: "Reinforcing steel matches its mill certificates",
        hint: "Grade marks and bundle tags agree with the order (ASTM A615)",
        articleSlug: "reinforcement",
      },
      {
        text: "Ties have the specified corrosion protection",
        hint: "Hot-dip galvanized or stainless in exterior walls (TMS 602)",
        articleSlug: "ties",
      },
      {
        text: "Flashing and sealant are the approved products",
        hint: "Compatible with each other, and within their shelf life",
        articleSlug: "flashing-and-weeps",
      },
      { text: "Units are stored dry", hint: "On pallets off the ground, with the tops covered" },
      {
        text: "Bags and sand are covered",
        hint: "Bags off the ground; sand on a sheet, away from mud and runoff",
      },
    ],
  },
  {
    code: "I-E",
    part: "I",
    title: "Safety",
    articleSlug: "scaffolds",
    items: [
      {
        text: "The scaffold was inspected this shift",
        hint: "By a competent person, before each shift (OSHA 1926.451)",
      },
      {
        text: "The scaffold is on firm footing and tied in",
        hint: "Base plates on mud sills; tied above 4:1 height to base (OSHA 1926.451)",
      },
      {
        text: "Platforms are fully planked",
        hint: "18 in. wide or more, with gaps of 1 in. at most (OSHA 1926.451)",
        measure: { label: "Platform width", unit: "in", limit: SCAFFOLD_LIMITS.platformWidth },
      },
      {
        text: "Guardrails are in place above 10 ft",
        hint: "Top rail at 38 to 45 in., with a midrail (OSHA 1926.451)",
        measure: { label: "Top rail height", unit: "in", limit: SCAFFOLD_LIMITS.topRailHeight },
      },
      {
        text: "The scaffold has safe access",
        hint: "A ladder or stair tower, never the cross braces (OSHA 1926.451)",
      },
      {
        text: "The scaffold is loaded within its rating",
        hint: "It must carry 4 times the intended load (OSHA 1926.451)",
      },
      {
        text: "People below are protected from falling objects",
        hint: "Toeboards, screens or a barricade, and hard hats (OSHA 1926.451)",
      },
      {
        text: "Roof work has fall protection",
        hint: "Guardrails, nets or a harness from 6 ft up (OSHA 1926.501)",
      },
      {
        text: "A written silica plan is on site",
        hint: "It names the tasks and the competent person (OSHA 1926.1153)",
        articleSlug: "silica",
      },
      {
        text: "Dust controls and respirators are in use",
        hint: "Wet saws; grinders with a shroud and vacuum (OSHA 1926.1153)",
        articleSlug: "silica",
      },
      {
        text: "A limited access zone is marked",
        hint: "Wall height plus 4 ft, on the side without scaffold (OSHA 1926.706)",
      },
      {
        text: "Unsupported walls are braced",
        hint: "Over 8 ft tall, until permanently supported (OSHA 1926.706)",
      },
    ],
  },
]
