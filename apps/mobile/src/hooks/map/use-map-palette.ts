import type { MapPalette } from "../../components/map/map-types"
import { useThemeColor } from "../../components/ui"

/** The theme's colors as values, since a web view cannot read the app's classes. */
export function useMapPalette(): MapPalette {
  return {
    background: useThemeColor("background"),
    foreground: useThemeColor("foreground"),
    "muted-foreground": useThemeColor("muted-foreground"),
    brand: useThemeColor("brand"),
    "brand-foreground": useThemeColor("brand-foreground"),
    success: useThemeColor("success"),
    info: useThemeColor("info"),
    destructive: useThemeColor("destructive"),
    "map-land": useThemeColor("map-land"),
    "map-water": useThemeColor("map-water"),
    "map-park": useThemeColor("map-park"),
    "map-building": useThemeColor("map-building"),
    "map-road": useThemeColor("map-road"),
    "map-road-edge": useThemeColor("map-road-edge"),
    "map-boundary": useThemeColor("map-boundary"),
  }
}
