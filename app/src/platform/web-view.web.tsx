import type { JSX } from 'react';

export const PagePreview = ({ url, title }: { url: string; title: string }): JSX.Element => (
  <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />
);
