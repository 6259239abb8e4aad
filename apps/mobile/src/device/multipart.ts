/** A `bodySerializer` for uploads. The generated one turns React Native's file objects into JSON. */
export function serializeMultipartBody(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, unknown>)) {
    if (value === undefined || value === null) continue;
    formData.append(name, typeof value === 'object' ? (value as Blob) : String(value));
  }
  return formData;
}
