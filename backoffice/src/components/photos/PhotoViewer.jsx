import { ActionIcon, Modal } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import { Magnifier } from './Magnifier';
import classes from './photos.module.css';

const StepButton = ({ label, icon: Icon, onClick }) => (
  <ActionIcon variant="default" size="xl" my="auto" aria-label={label} onClick={onClick}>
    <Icon size={20} />
  </ActionIcon>
);

/** Shows `slides[index]`, an array of `{ photo, label }`, full screen. A null `index` closes it. */
export function PhotoViewer({ title, slides, index, onIndexChange }) {
  const hasOtherSlides = slides.length > 1;
  const showPrevious = () => onIndexChange((index + slides.length - 1) % slides.length);
  const showNext = () => onIndexChange((index + 1) % slides.length);
  return (
    <Modal
      fullScreen
      radius={0}
      title={title}
      opened={index !== null}
      onClose={() => onIndexChange(null)}
      onKeyDown={getHotkeyHandler([
        ['ArrowLeft', showPrevious],
        ['ArrowRight', showNext],
      ])}
    >
      <div className={classes.viewer}>
        {hasOtherSlides && (
          <StepButton label="Previous photo" icon={IconChevronLeft} onClick={showPrevious} />
        )}
        {slides[index]?.map((item) => (
          <Magnifier key={item.label} {...item} />
        ))}
        {hasOtherSlides && (
          <StepButton label="Next photo" icon={IconChevronRight} onClick={showNext} />
        )}
      </div>
    </Modal>
  );
}
