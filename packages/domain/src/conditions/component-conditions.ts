import type { ConditionGroup } from "./types"

export const CHIMNEY_TOP_CONDITIONS: ConditionGroup = {
  title: "Chimney top",
  articleSlug: "chimneys",
  conditions: [
    {
      code: "crown_fine_crack",
      title: "Fine crack in the crown",
      severity: "low",
      repair: "Seal the crown with a flexible coating.",
      quantityUnit: "each",
    },
    {
      code: "crown_broken",
      title: "Broken crown",
      severity: "high",
      repair: "Recast the crown with an overhang and drip edge.",
      quantityUnit: "each",
    },
    {
      code: "chimney_no_cap",
      title: "No rain cap",
      severity: "moderate",
      repair: "Fit a rain cap.",
      quantityUnit: "each",
    },
    {
      code: "chimney_too_short",
      title: "Chimney too short",
      severity: "high",
      repair: "Extend the chimney to the required height above the roof.",
      quantityUnit: "each",
    },
  ],
}

export const CHIMNEY_STACK_CONDITIONS: ConditionGroup = {
  title: "Chimney stack",
  articleSlug: "chimneys",
  conditions: [
    {
      code: "chimney_failed_flashing",
      title: "Failed counterflashing",
      severity: "high",
      repair: "Replace the flashing where the chimney meets the roof.",
      quantityUnit: "each",
    },
    {
      code: "chimney_no_cricket",
      title: "Missing cricket",
      severity: "moderate",
      repair: "Add a cricket to shed water around the chimney.",
      quantityUnit: "each",
    },
    {
      code: "chimney_failed_liner",
      title: "Cracked or missing liner",
      severity: "high",
      repair: "Stop using the flue. Survey it by camera, then reline it.",
      quantityUnit: "each",
    },
    {
      code: "chimney_blocked_flue",
      title: "Blocked flue",
      severity: "critical",
      repair: "Stop using the flue until it has been cleared.",
      quantityUnit: "each",
    },
    {
      code: "chimney_leaning",
      title: "Leaning or parting from the house",
      severity: "critical",
      repair: "Brace the chimney, then rebuild it.",
      quantityUnit: "each",
    },
  ],
}

export const FIREPLACE_CONDITIONS: ConditionGroup = {
  title: "Fireplace",
  articleSlug: "chimneys",
  conditions: [
    {
      code: "firebox_open_joints",
      title: "Open firebox joints",
      severity: "moderate",
      repair: "Repoint with refractory mortar.",
      quantityUnit: "each",
    },
    {
      code: "firebox_loose_brick",
      title: "Loose firebrick or gaps to framing",
      severity: "high",
      repair: "Stop using the fireplace and rebuild the firebox.",
      quantityUnit: "each",
    },
  ],
}

export const LINTEL_CONDITIONS: ConditionGroup = {
  title: "Lintel, shelf angle or arch",
  articleSlug: "lintels",
  conditions: [
    {
      code: "lintel_surface_rust",
      title: "Surface rust",
      severity: "low",
      repair: "Clean the steel and paint it.",
      quantityUnit: "ft",
    },
    {
      code: "lintel_rust_jacking",
      title: "Rust lifting the brick",
      severity: "high",
      repair: "Replace the steel and flash it.",
      quantityUnit: "ft",
    },
    {
      code: "lintel_sagging",
      title: "Sag or short bearing",
      severity: "high",
      repair: "Shore the opening and replace the lintel.",
      quantityUnit: "ft",
    },
    {
      code: "arch_dropped_units",
      title: "Dropped arch units",
      severity: "critical",
      repair: "Shore the opening and rebuild the arch.",
      quantityUnit: "ft",
    },
  ],
}

export const COPING_CONDITIONS: ConditionGroup = {
  title: "Sill, coping or parapet",
  articleSlug: "flashing-and-weeps",
  conditions: [
    {
      code: "coping_open_joints",
      title: "Open joints or back slope",
      severity: "moderate",
      repair: "Seal the joints, or reset the units to shed water.",
      quantityUnit: "ft",
    },
    {
      code: "coping_no_flashing",
      title: "No through-wall flashing",
      severity: "high",
      repair: "Lift the units, install flashing and reset them.",
      quantityUnit: "ft",
    },
    {
      code: "coping_loose",
      title: "Loose coping or leaning parapet",
      severity: "critical",
      repair: "Block off the area below, secure the masonry and rebuild it.",
      quantityUnit: "ft",
    },
  ],
}

export const STEPS_CONDITIONS: ConditionGroup = {
  title: "Steps, porch or paving",
  articleSlug: "steps",
  conditions: [
    {
      code: "steps_open_joints",
      title: "Open joints",
      severity: "moderate",
      repair: "Repoint the joints to keep water out.",
      quantityUnit: "sqft",
    },
    {
      code: "steps_loose_tread",
      title: "Loose tread or uneven risers",
      severity: "high",
      repair: "Reset the treads to an even height.",
      quantityUnit: "each",
    },
    {
      code: "steps_settling",
      title: "Settling away from the house",
      severity: "high",
      repair: "Rebuild on a new footing.",
      quantityUnit: "each",
    },
    {
      code: "steps_loose_railing",
      title: "Loose railing",
      severity: "high",
      repair: "Anchor the railing again in sound masonry.",
      quantityUnit: "each",
    },
    {
      code: "paving_sunken",
      title: "Sunken pavers",
      severity: "moderate",
      repair: "Lift the pavers, restore the base and relay them.",
      quantityUnit: "sqft",
    },
  ],
}

export const PIER_CONDITIONS: ConditionGroup = {
  title: "Pier or column",
  articleSlug: "cracks",
  conditions: [
    {
      code: "pier_split_by_iron",
      title: "Split by embedded iron",
      severity: "high",
      repair: "Remove the iron and rebuild the damaged courses.",
      quantityUnit: "each",
    },
    {
      code: "pier_crushing",
      title: "Crushing or lost bearing",
      severity: "critical",
      repair: "Shore the load and rebuild the pier.",
      quantityUnit: "each",
    },
  ],
}
