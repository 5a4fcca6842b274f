import { useState } from 'react';
import { Sheet } from '../../layout';
import { ListRow } from '../../ui';

/** A row that shows the start of `detail`, and opens `children` in a sheet. */
export function SheetRow({ title, detailLineCount = 1, children, ...row }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        dense
        title={title}
        detailLineCount={detailLineCount}
        onPress={() => setIsOpen(true)}
        {...row}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {children}
      </Sheet>
    </>
  );
}
