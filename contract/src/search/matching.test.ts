import { describe, expect, it } from 'vitest';
import { searchByTexts } from './matching';

const search = (texts, typed) => searchByTexts(texts, typed, (text) => [text]);

describe('matching words', () => {
  it.each([
    ['owl', 'owls'],
    ['goose', 'geese'],
    ['leaf', 'leaves'],
    ['fungus', 'fungi'],
    ['butterfly', 'butterflies'],
    ['magpie', 'magpies'],
    ['iris', 'irises'],
    ['moss', 'mosses'],
    ['mosquito', 'mosquitoes'],
    ['larva', 'larvae'],
    ['woodlouse', 'woodlice'],
    ['cache', 'caches'],
    ['Cooper’s', 'coopers'],
    ["Douglas'", 'douglas’s'],
    ['Red-tailed', 'redtailed'],
    ['Red–tailed', 'red tailed'],
    ['bumble bee', 'bumblebees'],
    ['Redcedar', 'red cedar'],
    ['heron', '"heron."'],
    ['Café loop', 'LOOP cafe'],
    ['Đặng Søren', 'dang soren'],
    ['gray', 'grey'],
    ['Sulphur', 'sulfur'],
    ['moulting', 'molting'],
    ['Mount Tabor', 'Mt. Tabor'],
    ['Mt Tabor', '#MtTabor'],
    ['an 🦉!', '🦉 an'],
  ])('takes %j and %j for the same', (one, other) => {
    expect([search([one], other), search([other], one)]).toEqual([[one], [other]]);
  });

  it.each([
    ['Barred Owl', 'an owl'],
    ['A heron, Oaks Bottom', 'herons at oaks bottom'],
    ['Tree of Heaven', 'tree of heaven'],
    ["Anna's Hummingbird", 'an'],
  ])('finds %j by %j, whose small words need no match', (text, typed) => {
    expect(search([text, 'Osprey'], typed)).toEqual([text]);
  });

  it.each([
    ['Western Gull', 'tern'],
    ['a beetle', 'bees'],
    ['a fir stump', 'first'],
    ['I saw her on the trail', 'heron'],
    ['a bee that can bumble', 'bumblebee'],
    ['Café loop', 'cafe heron'],
    ['heron', '*'],
    ['heron', 'constructor'],
  ])('does not find %j by %j', (text, typed) => {
    expect(search([text], typed)).toEqual([]);
  });

  it('puts the whole name first, then its last word, then any word, then a start', () => {
    const names = ['Cranesbill', 'Crane Fly', 'Sandhill Crane', 'Crane'];
    expect(search(names, 'crane')).toEqual(names.toReversed());
    expect(search(names, ' ')).toEqual(names);
  });
});
