import type { ConditionGroup } from "./types"

export const JOINT_CONDITIONS: ConditionGroup = {
  title: "Mortar joints",
  articleSlug: "repointing",
  conditions: [
    {
      code: "joint_hairline",
      title: "Hairline separation at joints",
      severity: "low",
      repair: "Watch for widening. No repair is needed now.",
      quantityUnit: "sqft",
    },
    {
      code: "joint_eroded",
      title: "Mortar eroded 1/4 in. or more",
      severity: "moderate",
      repair: "Cut out the worn joints and repoint with a matching mortar.",
      quantityUnit: "sqft",
    },
    {
      code: "joint_open",
      title: "Open or powdery joints",
      severity: "high",
      repair: "Rake back to sound mortar and repoint in layers.",
      quantityUnit: "sqft",
    },
    {
      code: "joint_hard_mortar",
      title: "Hard mortar on soft brick",
      severity: "moderate",
      repair: "Remove the hard mortar and repoint with a softer, compatible mix.",
      quantityUnit: "sqft",
    },
  ],
}

export const UNIT_CONDITIONS: ConditionGroup = {
  title: "Brick and block",
  articleSlug: "repointing",
  conditions: [
    {
      code: "unit_chipped",
      title: "Chipped units",
      severity: "low",
      repair: "Cosmetic. No repair is needed now.",
      quantityUnit: "each",
    },
    {
      code: "unit_spalled",
      title: "Spalled faces",
      severity: "moderate",
      repair: "Stop the water that is getting in, then replace the damaged units.",
      quantityUnit: "each",
    },
    {
      code: "unit_crumbling",
      title: "Crumbling or missing units",
      severity: "high",
      repair: "Rebuild the area with matching units.",
      quantityUnit: "each",
    },
    {
      code: "unit_loose_overhead",
      title: "Loose units overhead",
      severity: "critical",
      repair: "Block off the area below, secure the loose units and reset them.",
      quantityUnit: "each",
    },
  ],
}

export const SURFACE_CONDITIONS: ConditionGroup = {
  title: "Surface and moisture",
  articleSlug: "efflorescence-and-cleaning",
  conditions: [
    {
      code: "surface_efflorescence",
      title: "Efflorescence (white deposits)",
      severity: "low",
      repair: "Find where water enters, then dry-brush the deposits.",
      quantityUnit: "sqft",
    },
    {
      code: "surface_moss",
      title: "Moss or stains",
      severity: "low",
      repair: "Wash gently at low pressure.",
      quantityUnit: "sqft",
    },
    {
      code: "surface_plants",
      articleSlug: "repointing",
      title: "Plants rooted in joints",
      severity: "moderate",
      repair: "Remove the plants and roots, then repoint.",
      quantityUnit: "sqft",
    },
    {
      code: "surface_coating",
      title: "Coating trapping water",
      severity: "moderate",
      repair: "Strip the coating so the wall can dry.",
      quantityUnit: "sqft",
    },
    {
      code: "surface_rising_damp",
      title: "Rising damp",
      severity: "moderate",
      repair: "Improve drainage at the base and add a damp-proof course.",
      quantityUnit: "sqft",
    },
  ],
}

export const MOVEMENT_CONDITIONS: ConditionGroup = {
  title: "Cracks and movement",
  articleSlug: "cracks",
  conditions: [
    {
      code: "crack_fine",
      title: "Fine crack, up to 1/32 in.",
      severity: "low",
      repair: "Cosmetic. Mark the ends and check for growth.",
      quantityUnit: "ft",
    },
    {
      code: "crack_stepped",
      title: "Stepped or diagonal crack, up to 3/16 in.",
      severity: "moderate",
      repair: "Gauge it for movement, fix the cause, then repoint.",
      quantityUnit: "ft",
    },
    {
      code: "crack_wide",
      title: "Wide crack, 3/16 to 5/8 in.",
      severity: "high",
      repair: "Gauge it for movement, fix the cause, then stitch and repoint.",
      quantityUnit: "ft",
    },
    {
      code: "crack_structural",
      title: "Structural crack, over 5/8 in.",
      severity: "critical",
      repair: "Have an engineer find the cause, then rebuild the section.",
      quantityUnit: "ft",
    },
    {
      code: "crack_corner",
      articleSlug: "movement-joints",
      title: "Vertical crack at a corner",
      severity: "moderate",
      repair: "Cut an expansion joint and replace the cracked units.",
      quantityUnit: "ft",
    },
    {
      code: "wall_bulge",
      title: "Bulging or leaning wall",
      severity: "critical",
      repair: "Shore the wall, then anchor or rebuild it.",
      quantityUnit: "sqft",
    },
  ],
}

export const VENEER_CONDITIONS: ConditionGroup = {
  title: "Veneer",
  articleSlug: "flashing-and-weeps",
  conditions: [
    {
      code: "veneer_blocked_weeps",
      title: "Blocked weeps",
      severity: "moderate",
      repair: "Clear the weeps so the wall can drain.",
      quantityUnit: "each",
    },
    {
      code: "veneer_failed_flashing",
      title: "Failed flashing",
      severity: "high",
      repair: "Open the wall, replace the flashing and relay the units.",
      quantityUnit: "sqft",
    },
    {
      code: "veneer_failed_ties",
      articleSlug: "ties",
      title: "Corroded or missing ties",
      severity: "high",
      repair: "Install retrofit anchors into the backing.",
      quantityUnit: "sqft",
    },
    {
      code: "veneer_failed_sealant",
      articleSlug: "movement-joints",
      title: "Failed sealant",
      severity: "moderate",
      repair: "Remove the old sealant and reseal over backer rod.",
      quantityUnit: "ft",
    },
  ],
}

export const FOUNDATION_CONDITIONS: ConditionGroup = {
  title: "Foundation",
  articleSlug: "cracks",
  conditions: [
    {
      code: "foundation_failed_parging",
      articleSlug: "mortar-types",
      title: "Failed parging",
      severity: "low",
      repair: "Remove the loose coat and parge again.",
      quantityUnit: "ft",
    },
    {
      code: "foundation_seepage",
      articleSlug: "efflorescence-and-cleaning",
      title: "Water seepage",
      severity: "moderate",
      repair: "Improve drainage and waterproof the wall.",
      quantityUnit: "ft",
    },
    {
      code: "foundation_horizontal_crack",
      title: "Horizontal crack",
      severity: "high",
      repair: "Have an engineer assess the wall, then reinforce it.",
      quantityUnit: "ft",
    },
    {
      code: "foundation_bowing",
      title: "Inward bow or sliding",
      severity: "critical",
      repair: "Shore the wall and repair it to an engineer's design.",
      quantityUnit: "ft",
    },
  ],
}

export const BLOCK_WALL_CONDITIONS: ConditionGroup = {
  title: "Block wall",
  articleSlug: "reinforcement",
  conditions: [
    {
      code: "block_shrinkage_crack",
      articleSlug: "movement-joints",
      title: "Shrinkage crack",
      severity: "low",
      repair: "Seal the crack and add a control joint.",
      quantityUnit: "ft",
    },
    {
      code: "block_missing_grout",
      articleSlug: "grouting",
      title: "Missing grout or bars",
      severity: "high",
      repair: "Scan the wall, then grout it to an engineer's detail.",
      quantityUnit: "ft",
    },
    {
      code: "block_exposed_steel",
      title: "Exposed, rusting steel",
      severity: "high",
      repair: "Clean and coat the steel, then patch the block.",
      quantityUnit: "ft",
    },
  ],
}

export const RETAINING_WALL_CONDITIONS: ConditionGroup = {
  title: "Retaining wall",
  articleSlug: "cracks",
  conditions: [
    {
      code: "retaining_blocked_drains",
      articleSlug: "flashing-and-weeps",
      title: "Blocked drains",
      severity: "moderate",
      repair: "Clear the drains and restore the drainage behind the wall.",
      quantityUnit: "ft",
    },
    {
      code: "retaining_loose_caps",
      articleSlug: "mortar-types",
      title: "Loose caps",
      severity: "moderate",
      repair: "Reset the caps in fresh mortar.",
      quantityUnit: "ft",
    },
    {
      code: "retaining_tilting",
      title: "Tilting wall",
      severity: "high",
      repair: "Rebuild the wall with drainage behind it.",
      quantityUnit: "ft",
    },
    {
      code: "retaining_tilting_walkway",
      title: "Tilting beside a walkway",
      severity: "critical",
      repair: "Close the walkway and rebuild the wall with drainage behind it.",
      quantityUnit: "ft",
    },
  ],
}

export const STONE_CONDITIONS: ConditionGroup = {
  title: "Stone and terra cotta",
  articleSlug: "repointing",
  conditions: [
    {
      code: "stone_scaling",
      title: "Surface scaling",
      severity: "moderate",
      repair: "Dress back to sound stone, or patch it.",
      quantityUnit: "sqft",
    },
    {
      code: "stone_cracked",
      articleSlug: "cracks",
      title: "Cracked unit",
      severity: "moderate",
      repair: "Pin the unit, or piece in matching stone.",
      quantityUnit: "sqft",
    },
    {
      code: "stone_detaching",
      articleSlug: "ties",
      title: "Hollow or detaching",
      severity: "high",
      repair: "Remove the loose pieces and anchor them again.",
      quantityUnit: "sqft",
    },
    {
      code: "stone_detaching_overhead",
      articleSlug: "ties",
      title: "Detaching overhead",
      severity: "critical",
      repair: "Block off the area below, remove the loose pieces and anchor them again.",
      quantityUnit: "sqft",
    },
  ],
}
