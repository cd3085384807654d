// NativeWind ships an empty declaration file for its Tailwind preset.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
