import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { listFilterOptions } from './filter-options';

describe('listFilterOptions', () => {
  it('merges a picked material with the same name typed', async () => {
    const database = await createTestDatabase();
    const celadon = await createTestMaterial(database, { product: 'Celadon' });
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { materialText: 'celadon ' });
    await createTestLayer(database, piece.id, { materialId: celadon.id });

    const { material } = await listFilterOptions(database);

    expect(material).toEqual([{ value: 'celadon', label: 'Celadon' }]);
  });

  it('merges a picked clay body with the same name typed', async () => {
    const database = await createTestDatabase();
    const porcelain = await createTestMaterial(database, { product: 'Porcelain', type: 'clay' });
    await createTestPiece(database, { clayBodyId: porcelain.id });
    await createTestPiece(database, { clayBodyText: 'porcelain' });

    const { clay } = await listFilterOptions(database);

    expect(clay).toEqual([{ value: 'porcelain', label: 'Porcelain' }]);
  });

  it('orders names by frequency', async () => {
    const database = await createTestDatabase();
    for (const form of ['Bowl', 'Vase', 'Vase', null]) await createTestPiece(database, { form });

    const { form } = await listFilterOptions(database);

    expect(form.map((option) => option.label)).toEqual(['Vase', 'Bowl']);
  });
});
