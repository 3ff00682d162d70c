@import "tailwindcss";
@import "uniwind";
