/** On the web only a button answers to Space by itself, and so must a radio and a switch. */
export function pressedBySpace(press: () => void): object {
  return {
    onKeyDown(event: { key: string; preventDefault: () => void }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
