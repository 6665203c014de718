import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { INTEGER_RANGES, MAX_ITEM_COUNTS, MAX_LENGTHS } from './fieldLimits';

const { schemas, parameters } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

it('has the text lengths of openapi.yaml', () => {
  expect(MAX_LENGTHS).toEqual({
    email: schemas.Email.maxLength,
    title: schemas.Title.maxLength,
    displayLabel: schemas.Person.properties.displayLabel.maxLength,
    department: schemas.Person.properties.department.maxLength,
    employeeNumber: schemas.Person.properties.employeeNumber.maxLength,
    provider: schemas.CreditEntry.properties.provider.maxLength,
    institution: schemas.EducationRecord.properties.institution.maxLength,
    documentNumber: schemas.CreditEntry.properties.documentNumber.maxLength,
    messageBody: schemas.MessageBody.maxLength,
    articleBody: schemas.Article.properties.body.maxLength,
  });
});

it('has the integer ranges of openapi.yaml', () => {
  expect({
    creditPoints: schemas.CreditEntry.properties.points,
    coursePoints: schemas.Course.properties.points,
    yearlyTarget: schemas.YearlyTarget,
    cycleTarget: schemas.CycleTarget,
    programTarget: schemas.ProgramTarget,
  }).toMatchObject(INTEGER_RANGES);
});

it('has the item counts of openapi.yaml', () => {
  expect(MAX_ITEM_COUNTS).toEqual({
    upsertItems: schemas.CreditEntryUpsert.properties.items.maxItems,
    feedPage: parameters.Limit.schema.maximum,
    previousCycles: schemas.Person.properties.previousCycles.maxItems,
  });
});
