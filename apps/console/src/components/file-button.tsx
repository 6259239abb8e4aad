import { useRef } from 'react';

import { Button, type ButtonProps } from './button';

type FileButtonProps = ButtonProps & {
  inputLabel: string;
  accept: string;
  multiple?: boolean;
  onChoose: (files: [File, ...File[]]) => void;
};

/** A button that opens the browser's file chooser. */
export function FileButton({ inputLabel, accept, multiple, onChoose, ...buttonProps }: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  return (
    <>
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        multiple={multiple}
        aria-label={inputLabel}
        hidden
        onChange={({ target }) => {
          const [firstFile, ...otherFiles] = target.files ?? [];
          if (firstFile) onChoose([firstFile, ...otherFiles]);
          // Choosing the same file again must fire another change.
          target.value = '';
        }}
      />
    </>
  );
}
