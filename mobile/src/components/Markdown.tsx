import {
  getFontStyle,
  type Palette,
  RADII,
  SIZES,
  SPACE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { requestConfirmation } from '@/lib/confirmation';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';
import { Box } from './Box';
import { SupportingText } from './Text';

const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;

/** A model chooses both a link's text and its target, so the target is shown first. */
async function confirmAndOpenLink(url: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('common.openLinkTitle'),
    message: url,
    confirmLabel: i18n.t('common.open'),
  });
  if (isConfirmed) await openURL(url);
}

/** Loads no image: its URL could carry what the agent has read to another server. */
class SafeRenderer extends Renderer {
  override link(children: string | ReactNode[], href: string, styles?: TextStyle): ReactNode {
    if (!OPENABLE_URL.test(href)) return this.text(children, styles);
    return (
      <NativeText
        key={this.getKey()}
        role="link"
        style={styles}
        onPress={() => confirmAndOpenLink(href).catch(showErrorToast)}
      >
        {children}
      </NativeText>
    );
  }

  override image(_uri: string, alt = ''): ReactNode {
    return <SupportingText key={this.getKey()}>{alt}</SupportingText>;
  }

  override linkImage(_href: string, imageUrl: string, alt?: string): ReactNode {
    return this.image(imageUrl, alt);
  }
}

function buildStyles(palette: Palette): MarkedStyles {
  const buildTextStyle = (variant: TextVariant): TextStyle => ({
    ...getFontStyle(variant),
    fontWeight: 'normal',
    lineHeight: TEXT_STYLES[variant].fontSize * TEXT_STYLES.body.lineHeight,
    color: palette.ink,
  });
  const body = buildTextStyle('body');
  const heading = {
    ...buildTextStyle('heading'),
    marginVertical: SPACE.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const subheading = { ...heading, ...buildTextStyle('button') };
  return {
    text: body,
    li: body,
    em: body,
    strikethrough: body,
    strong: buildTextStyle('button'),
    link: { ...body, color: palette.review, fontStyle: 'normal', textDecorationLine: 'underline' },
    codespan: { ...body, fontStyle: 'normal', backgroundColor: palette.fill },
    code: { backgroundColor: palette.fill, borderRadius: RADII.badge, padding: SPACE.md },
    codeText: buildTextStyle('supporting'),
    paragraph: { paddingVertical: SPACE.xs },
    blockquote: { borderLeftColor: palette.border, opacity: 1 },
    hr: { borderBottomColor: palette.border },
    table: { borderColor: palette.border, borderWidth: SIZES.hairline },
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
  };
}

export function Markdown({ text }: { text: string }) {
  const elements = useMarkdown(text, {
    renderer: new SafeRenderer(),
    styles: buildStyles(usePalette()),
  });
  return <Box>{elements}</Box>;
}
