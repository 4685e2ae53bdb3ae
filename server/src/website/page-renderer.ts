import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { PALETTES, type PaletteName } from '@regulars/core/website/palettes.ts';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import type { Settings } from '../settings.ts';
import { createFontFaceRules } from './fonts.ts';
import { getImagePath } from './images.ts';
import type { Site } from './sites.ts';

const VIEWS_DIRECTORY = fileURLToPath(new URL('views', import.meta.url));
const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true, rmWhitespace: true });

function readStylesheet(fileName: string): string {
  return readFileSync(join(VIEWS_DIRECTORY, fileName), 'utf8').replace(/\s+/g, ' ');
}

const HOME_CSS = readStylesheet('base.css') + readStylesheet('home.css');
const STEP_CSS = readStylesheet('base.css') + readStylesheet('step.css');

/** The name of a file in `views/`, with the values that it reads. */
export interface PageView extends Record<string, unknown> {
  template: 'home' | 'error' | `booking-${'service' | 'time' | 'details' | 'sent'}`;
  title: string;
}

export interface RenderedPage {
  html: Buffer;
  gzippedHtml: Buffer;
  contentSecurityPolicy: string;
}

function createPaletteRule(palette: PaletteName): string {
  const declarations = Object.entries(PALETTES[palette]).map(([role, color]) => `--${role}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

/** Allows no script. It replaces helmet's default, whose `upgrade-insecure-requests` breaks plain HTTP. */
function createContentSecurityPolicy(css: string): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${hash('sha256', css, 'base64')}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function getSiteValues(site: Site, view: PageView): Record<string, unknown> {
  const { businessName, logoPhotoId } = site.content;
  return {
    businessName,
    documentTitle: [businessName, view.title].filter(Boolean).join(' · '),
    homePath: site.path,
    logoPath: logoPhotoId && getImagePath(site, logoPhotoId, 'logo.webp'),
    isPreview: site.isPreview,
  };
}

/** `site` is omitted for an error page that belongs to no site. */
export function renderPage(settings: Settings, view: PageView, site?: Site): RenderedPage {
  const palette = site?.content.palette ?? 'juniper';
  const css = [
    createFontFaceRules(new URL(settings.PUBLIC_URL).pathname.replace(/\/$/, '')),
    createPaletteRule(palette),
    view.template === 'home' ? HOME_CSS : STEP_CSS,
  ].join('');
  const values = { ...view, css, themeColor: PALETTES[palette].hero, documentTitle: view.title };
  const html = Buffer.from(eta.render(view.template, { ...values, ...(site && getSiteValues(site, view)) }));
  return { html, gzippedHtml: gzipSync(html), contentSecurityPolicy: createContentSecurityPolicy(css) };
}

export function sendPage(reply: FastifyReply, page: RenderedPage): FastifyReply {
  reply.type('text/html; charset=utf-8').headers({
    'content-security-policy': page.contentSecurityPolicy,
    // A proxy must not keep serving a page that was unpublished.
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  return encoding ? reply.header('content-encoding', encoding).send(page.gzippedHtml) : reply.send(page.html);
}
