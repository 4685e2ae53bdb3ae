import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { FastifyInstance } from 'fastify';

const STYLESHEET_PATH = createRequire(import.meta.url).resolve('@fontsource/fraunces/400.css');
const FILE_REFERENCE_PATTERN = /\.\/files\/[\w-]+\.woff2/g;

/** One rule per subset. A browser downloads only the subsets that the page's text uses. */
const FONT_FACE_RULES = readFileSync(STYLESHEET_PATH, 'utf8').replace(/(?<=[{;:,])\s+/g, '');

const FONT_FILES = new Map(
  FONT_FACE_RULES.match(FILE_REFERENCE_PATTERN)?.map((reference) => {
    const bytes = readFileSync(join(dirname(STYLESHEET_PATH), reference));
    return [reference, { bytes, urlPath: `/fonts/${hash('sha256', bytes).slice(0, 10)}.woff2` }];
  }),
);

/** `rootPath` is the path of `PUBLIC_URL`, without a trailing slash. */
export function createFontFaceRules(rootPath: string): string {
  return FONT_FACE_RULES.replace(
    FILE_REFERENCE_PATTERN,
    (reference) => `${rootPath}${FONT_FILES.get(reference)?.urlPath}`,
  );
}

export function registerFontRoutes(app: FastifyInstance): void {
  for (const { urlPath, bytes } of FONT_FILES.values()) {
    app.get(urlPath, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=31536000, immutable').send(bytes),
    );
  }
}
