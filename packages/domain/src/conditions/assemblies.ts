export const ASSEMBLY_KINDS = [
  "wall",
  "chimney",
  "steps",
  "foundation",
  "lintel",
  "coping",
  "veneer",
  "blockWall",
  "retainingWall",
  "stone",
  "pier",
  "fireplace",
] as const
export type AssemblyKind = (typeof ASSEMBLY_KINDS)[number]

export const ASSEMBLY_LABELS: Record<AssemblyKind, string> = {
  wall: "Brick wall",
  chimney: "Chimney",
  steps: "Steps or paving",
  foundation: "Foundation",
  lintel: "Lintel or arch",
  coping: "Sill or parapet",
  veneer: "Brick veneer",
  blockWall: "Block wall",
  retainingWall: "Retaining wall",
  stone: "Stonework",
  pier: "Pier or column",
  fireplace: "Fireplace",
}

const WALL_NAMES = ["Front Wall", "Rear Wall", "Left Wall", "Right Wall", "Garage Wall"]

/** Section names offered for each kind. The first is the default. */
export const ASSEMBLY_NAME_SUGGESTIONS: Record<AssemblyKind, readonly string[]> = {
  wall: WALL_NAMES,
  chimney: ["Chimney", "Chimney A", "Chimney B"],
  steps: ["Front Steps", "Rear Steps", "Porch", "Walkway", "Patio"],
  foundation: ["Foundation", "Basement Wall", "Crawl Space"],
  lintel: ["Window Lintels", "Door Lintel", "Garage Lintel", "Arch", "Shelf Angle"],
  coping: ["Window Sills", "Parapet", "Coping"],
  veneer: ["Front Veneer", "Rear Veneer", "Left Veneer", "Right Veneer"],
  blockWall: ["Block Wall", ...WALL_NAMES],
  retainingWall: ["Retaining Wall", "Garden Wall", "Driveway Wall"],
  stone: ["Stone Wall", "Stone Veneer", "Terra Cotta"],
  pier: ["Porch Piers", "Gate Piers", "Column"],
  fireplace: ["Fireplace", "Outdoor Fireplace"],
}

const COMPASS_FACES = ["North face", "East face", "South face", "West face"]
const WALL_LOCATIONS = [
  "Throughout",
  "At grade",
  "Top courses",
  "Left corner",
  "Right corner",
  "Above window",
  "Below window",
  "At downspout",
]
const OPENING_LOCATIONS = ["Front", "Rear", "Left side", "Right side", "First floor", "Upper floor"]

export const ASSEMBLY_LOCATION_SUGGESTIONS: Record<AssemblyKind, readonly string[]> = {
  wall: WALL_LOCATIONS,
  chimney: ["Crown", "Above roofline", "At roofline", "Shoulder", "Base", ...COMPASS_FACES],
  steps: ["Top tread", "Bottom tread", "Landing", "Left side", "Right side", "At railing"],
  foundation: ["Inside", "Outside", "At grade", "At downspout", ...COMPASS_FACES],
  lintel: OPENING_LOCATIONS,
  coping: OPENING_LOCATIONS,
  veneer: WALL_LOCATIONS,
  blockWall: WALL_LOCATIONS,
  retainingWall: ["Throughout", "Cap", "Base", "Left end", "Middle", "Right end"],
  stone: WALL_LOCATIONS,
  pier: ["Cap", "Base", "Left pier", "Right pier", ...COMPASS_FACES],
  fireplace: ["Firebox", "Back wall", "Hearth", "Smoke chamber", "Surround"],
}
