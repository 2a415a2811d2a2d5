export function SectionScreen() {
  return null;
}
