export const payslip = {};
