import { listYears, readCsv, readJson } from './data-files';

export function readStates() {
  return readCsv<'state_code' | 'name' | 'territory_withholding'>('state-tax/states.csv').map((row) => ({
    code: row.state_code,
    name: row.name,
    territoryWithholding: row.territory_withholding || undefined,
  }));
}

export function readStateTaxRules() {
  return listYears('state-tax').map((year) => ({
    year,
    withholding: readJson(`state-tax/${year}/withholding.json`),
    annualTax: readJson(`state-tax/${year}/annual-tax.json`),
    reciprocity: readJson(`state-tax/${year}/reciprocity.json`),
  }));
}
