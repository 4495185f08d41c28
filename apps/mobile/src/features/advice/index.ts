export { AdviceCardView } from './AdviceCardView';
export { CardButtons } from './CardButtons';
export { shownCards } from './dismissals';
export { SwitchLenderLink } from './SwitchLenderLink';
