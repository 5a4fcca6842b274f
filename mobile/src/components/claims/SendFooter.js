import { formatCount } from '@towfolk/domain/format';
import { SubmitFooter } from '../form';

export function SendFooter({ form, uploads: { waitingCount }, ...footerProps }) {
  return (
    <SubmitFooter
      disabledReason={waitingCount > 0 && `${formatCount(waitingCount, 'photo')} still to upload.`}
      busy={form.busy}
      onPress={form.submit}
      {...footerProps}
    />
  );
}
