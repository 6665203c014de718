// The last character is no punctuation mark, which would belong to the sentence around the address.
const WEB_ADDRESS = /(https?:\/\/[^\s<>"«»]*[^\s<>"«».,:;!?)])/i;

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Any other scheme could start a call or open another app. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

/** Splits plain text into its web addresses and the text between them. */
export function splitLinks(text: string): TextSegment[] {
  // With a capturing group, `split` puts the matches at the odd indexes.
  return text
    .split(WEB_ADDRESS)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
