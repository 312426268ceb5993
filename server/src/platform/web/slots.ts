/** Replaces what the shell holds between `<!-- name -->` and `<!-- /name -->`. */
export const fillSlot = (shell: string, name: string, html: string): string =>
  // A function, because a replacement string would read `$&` in someone's name as a pattern.
  shell.replace(new RegExp(`<!-- ${name} -->[^]*<!-- /${name} -->`), () => html);
