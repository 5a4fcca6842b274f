import { useEffect, useRef } from 'react';
import { TextBox } from '../../../components/form';
import { Column } from '../../../components/ui';
import { space } from '../../../theme';

/** Where a link to the field `name` leads. */
export function FieldAnchor({ form: { sought, seek, scrollRef }, name, inputRef, ...column }) {
  const anchor = useRef(null);
  useEffect(() => {
    if (sought !== name) return;
    const scroller = scrollRef.current;
    inputRef?.current?.focus();
    anchor.current.measureLayout(scroller.getInnerViewRef(), (_left, top) =>
      scroller.scrollTo({ y: Math.max(0, top - 3 * space.xxl) }),
    );
    seek(null);
  }, [sought, seek, name, scrollRef, inputRef]);
  return <Column ref={anchor} collapsable={false} {...column} />;
}

/** Ties a control to a field of the editor, or with `part` to one key of it. */
export function EditorField({
  form,
  name,
  part,
  errorName,
  as: Control = TextBox,
  grow,
  ...props
}) {
  const inputRef = useRef(null);
  const whole = form.values[name];
  const path = errorName ?? (part ? `${name}.${part}` : name);
  return (
    <FieldAnchor form={form} name={path} inputRef={inputRef} grow={grow}>
      <Control
        ref={inputRef}
        value={part ? whole[part] : whole}
        onChange={(value) => form.change({ [name]: part ? { ...whole, [part]: value } : value })}
        onBlur={() => form.mistakes[path] && form.pointOut([path])}
        error={form.errorAt(path)}
        {...props}
      />
    </FieldAnchor>
  );
}
