import { nightPayslip } from '../../../../packages/sheets/src/testing/nightPayslip';
import { jsonText } from '../terminal';
import { payslipJson, payslipTables } from './payslipOutput';

const payslip = { ...nightPayslip, warnings: [] };

test('the table shows the lines that apply', () => {
  expect(
    payslipTables([payslip])
      .replace(/ +/g, ' ')
      .replace(/ -{9,}\n/g, ''),
  ).toBe(
    `2027-01 (rates of 2026): Cafe
 Hours at 100% 7:00 (7.00) 280.00
 Hours at 125% 2:00 (2.00) 100.00
 Hours at 150% 1:00 (1.00) 60.00
 Gross 440.00
 Income tax 0.00
 National insurance -4.58
 Health tax -14.21
 Pension -26.40
 Estimated net 394.81

An estimate, not an official payslip or tax advice.
`,
  );
});

test('a name cannot drive the terminal', () => {
  const workplace = '\x1b[2J\x9b1m\r\u202e\x7f';
  const json = jsonText(payslipJson({ ...payslip, workplace }));
  expect(payslipTables([{ ...payslip, workplace }]) + json).toMatch(/^[\n -~]*$/);
  expect(JSON.parse(json).workplace).toBe(workplace);
});
