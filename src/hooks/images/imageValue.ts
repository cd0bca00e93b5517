import { z } from 'zod';

/** An image that the server already has, or a file in the image store. */
export const imageValueSchema = z.union([
  z.object({ id: z.string(), url: z.string() }),
  z.object({ fileName: z.string() }),
]);

export type ImageValue = z.infer<typeof imageValueSchema>;

export function buildImageValue(id: string | null, url: string | null): ImageValue | null {
  return id && url ? { id, url } : null;
}
