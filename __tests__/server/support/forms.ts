export function buildForm(parts: Record<string, string | File>) {
  const form = new FormData();
  Object.entries(parts).forEach(([name, value]) => form.append(name, value));
  return form;
}
