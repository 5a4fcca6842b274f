export const adAndSign = {
  group: 'promotion',
  rank: 10,
  name: 'Ad and sign',
  icon: 'megaphone-outline',
  route: 'AdAndSign',
  summarize: () => 'A classified ad and a QR sign',
};
