/** The web takes its direction from an attribute, not a style. */
export const rightToLeft = { props: { dir: 'rtl', lang: 'he' }, style: {} } as const;
