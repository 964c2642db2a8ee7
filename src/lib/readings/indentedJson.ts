const OPENS = /^\s*(?:"[^"]*"\s*:\s*)?[{[]\s*$/;
const CLOSES = /^\s*[}\]],?\s*$/;
const MAX_DEPTH = 16;

/** Follows JSON that is printed a field to a line, so that two sensors' `"temp"` keep their own keys. */
export class IndentedJson {
  private openers: string[] = [];

  /** A field's line wrapped in the objects around it, and any other line as it is. */
  inContext(line: string): string {
    // Whatever is not indented stands outside, even if a closing line was lost.
    if (!/^\s/.test(line)) this.openers = [];
    if (OPENS.test(line)) this.openers = [...this.openers, line.trim()].slice(-MAX_DEPTH);
    else if (CLOSES.test(line)) this.openers.pop();
    else if (this.openers.some((opener) => opener.endsWith('['))) return '';
    else if (this.openers.length > 0) {
      const named = this.openers.filter((opener) => opener !== '{');
      return `{${named.join('')}${line}${'}'.repeat(named.length)}}`;
    }
    return line;
  }
}
