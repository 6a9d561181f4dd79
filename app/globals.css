@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  /* A browser otherwise keeps text as wide as its longest word, which then overflows. */
  .shrink,
  .flex-1 {
    min-width: 0;
  }
}
