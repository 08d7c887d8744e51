import sanitizeHtml from 'sanitize-html';

const EXTERNAL_LINK = /^(https?|mailto):/i;
const EMBEDDED_RASTER_IMAGE = /^data:image\/(png|jpeg|gif|webp|bmp);base64,/;

/** Keeps links to the web and within the page. A relative link would point at this server. */
function transformLink(
  tagName: string,
  { href = '', ...others }: sanitizeHtml.Attributes,
): sanitizeHtml.Tag {
  if (EXTERNAL_LINK.test(href)) {
    return { tagName, attribs: { href, target: '_blank', rel: 'noreferrer' } };
  }
  return { tagName, attribs: href.startsWith('#') ? { ...others, href, target: '_self' } : others };
}

function transformCheckbox(
  _tagName: string,
  attributes: sanitizeHtml.Attributes,
): sanitizeHtml.Tag {
  const attribs = {
    type: 'checkbox',
    disabled: '',
    ...('checked' in attributes && { checked: '' }),
  };
  return { tagName: 'input', attribs };
}

export function sanitizeMarkup(html: string): string {
  return sanitizeHtml(html, {
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'del', 'input'],
    allowedAttributes: {
      a: ['href', 'id', 'target', 'rel'],
      img: ['src', 'alt'],
      input: ['type', 'checked', 'disabled'],
      li: ['id'],
      ol: ['start'],
      td: ['colspan', 'rowspan', 'align'],
      th: ['colspan', 'rowspan', 'align'],
    },
    allowedSchemesByTag: { img: ['data'] },
    transformTags: { a: transformLink, input: transformCheckbox },
    exclusiveFilter: ({ tag, attribs }) =>
      tag === 'img' && !EMBEDDED_RASTER_IMAGE.test(attribs.src ?? ''),
  });
}
