export const rightToLeft = { props: {}, style: { direction: 'rtl' } } as const;
