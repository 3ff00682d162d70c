@import "tailwindcss";
@import "uniwind";

@theme {
  /* Native text has no weight axis, so each weight is a font family of its own. */
  --font-normal: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";

  --text-xs: 13px;
  --text-xs--line-height: 18px;
  --text-md: 17px;
  --text-md--line-height: 22px;
  --text-base--line-height: 22px;
  --text-lg--line-height: 24px;

  --radius-md: 10px;
  --radius-lg: 14px;
  --radius-xl: 24px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-card: #ffffff;
      --color-drawer: #fafafa;
      --color-foreground: #0a0a0a;
      --color-muted-foreground: #525252;
      --color-primary: #171717;
      --color-primary-foreground: #fafafa;
      --color-muted: #f5f5f5;
      --color-border: #e5e5e5;
      --color-input: #737373;
      --color-success: #166534;
      --color-success-tint: #e7f0eb;
      --color-warning: #92400e;
      --color-warning-tint: #fdf0db;
      --color-info: #1e40af;
      --color-info-tint: #e8ecf7;
      --color-destructive: #991b1b;
      --color-destructive-tint: #fae8e8;
      --color-brand: #b4432b;
      --color-brand-foreground: #ffffff;
      --color-scrim: #00000080;
      --color-map-land: #f1f0ed;
      --color-map-water: #c9dbe9;
      --color-map-park: #dde8d8;
      --color-map-building: #e2e0db;
      --color-map-road: #ffffff;
      --color-map-road-edge: #d6d3cd;
      --color-map-boundary: #a3a3a3;
    }

    @variant dark {
      --color-background: #121212;
      --color-card: #1c1c1c;
      --color-drawer: #171717;
      --color-foreground: #fafafa;
      --color-muted-foreground: #b8b8b8;
      --color-primary: #f5f5f5;
      --color-primary-foreground: #171717;
      --color-muted: #2a2a2a;
      --color-border: #333333;
      --color-input: #808080;
      --color-success: #4ade80;
      --color-success-tint: #1a3123;
      --color-warning: #fbbf24;
      --color-warning-tint: #352c15;
      --color-info: #93c5fd;
      --color-info-tint: #252d35;
      --color-destructive: #fca5a5;
      --color-destructive-tint: #352828;
      --color-brand: #b4432b;
      --color-brand-foreground: #ffffff;
      --color-scrim: #00000099;
      --color-map-land: #1c1c1c;
      --color-map-water: #14222e;
      --color-map-park: #19251c;
      --color-map-building: #2a2a2a;
      --color-map-road: #3a3a3a;
      --color-map-road-edge: #1c1c1c;
      --color-map-boundary: #5c5c5c;
    }
  }
}
