import {isolateText} from '../../../translation/bidirectionalText';

/** Trusted HTML. Only `html` and constants of the app may create it. */
export interface Markup {
  readonly source: string;
}

/** A string is text. `null`, `undefined` and `false` render nothing. */
export type Content =
  Markup | string | number | null | undefined | false | Content[];

const REPLACEMENTS: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
};

function renderContent(content: Content): string {
  if (content === null || content === undefined || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  if (typeof content === 'object') {
    return content.source;
  }
  return isolateText(String(content)).replace(
    /[&<>"'\n]/g,
    character => REPLACEMENTS[character] ?? character,
  );
}

/** A template tag that escapes and isolates every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return {
    source: literals
      .map((literal, index) => literal + renderContent(values[index]))
      .join(''),
  };
}
