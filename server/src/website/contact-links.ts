import type { WebsiteContent } from '@regulars/core/website/website-content.ts';

interface ContactLink {
  label: string;
  url: string | null;
  /** SVG path data in a 24 × 24 view box. */
  iconPath: string;
}

export function getInstagramUrl({ instagramHandle }: WebsiteContent): string | null {
  return instagramHandle && `https://www.instagram.com/${instagramHandle}/`;
}

export function listContactLinks(content: WebsiteContent): ContactLink[] {
  const { callPhone, textPhone, email } = content;
  return [
    {
      label: 'Call',
      url: callPhone && `tel:${callPhone}`,
      iconPath: 'M5 3h4l1.5 5-2.5 2q2 4 6 6l2-2.5 5 1.5v4q0 2-2 2C10 20.5 3.5 14 3 5q0-2 2-2z',
    },
    {
      label: 'Text',
      url: textPhone && `sms:${textPhone}`,
      iconPath: 'M6 4h12q3 0 3 3v7q0 3-3 3h-6l-5 4v-4H6q-3 0-3-3V7q0-3 3-3z',
    },
    {
      label: 'Email',
      url: email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
      iconPath: 'M5 5h14q2 0 2 2v10q0 2-2 2H5q-2 0-2-2V7q0-2 2-2zM3 8l9 6 9-6',
    },
    {
      label: 'Instagram',
      url: getInstagramUrl(content),
      iconPath: 'M8 3h8q5 0 5 5v8q0 5-5 5H8q-5 0-5-5V8q0-5 5-5zm0 9a4 4 0 1 0 8 0 4 4 0 1 0-8 0m9-5h.1',
    },
  ].filter(({ url }) => url !== null);
}
