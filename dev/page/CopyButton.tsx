import { useState, type ReactElement } from 'react';

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  const copyText = async (): Promise<void> => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  };

  return (
    <button
      type="button"
      className="copy"
      title="Copy"
      data-copied={isCopied}
      onClick={copyText}
      onAnimationEnd={() => setIsCopied(false)}
    >
      <code>{text}</code>
    </button>
  );
}
