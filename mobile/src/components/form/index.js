export * from './CheckMark';
export * from './Choices';
export * from './Field';
export * from './FieldFrame';
export * from './PhoneBox';
export * from './SubmitFooter';
export * from './TextBox';
export * from './Toggles';
