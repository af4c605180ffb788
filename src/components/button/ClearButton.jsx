import { GlyphButton } from "./GlyphButton";

// The small cross that empties a field.
export function ClearButton({ label, onPress }) {
  return (
    <GlyphButton icon="close-circle" color="textMuted" size={18} label={label} onPress={onPress} />
  );
}
