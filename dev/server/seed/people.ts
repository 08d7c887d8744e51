import { createDepartment } from '@deskfolk/server/modules/departments/service';
import { updateMember } from '@deskfolk/server/modules/members/service';
import type { SeededPortal } from './portal';

export const ACME_PEOPLE = {
  mira: { email: 'mira@acme.example', displayName: 'Mira Okafor', title: 'Managing director' },
  jonas: { email: 'jonas@acme.example', displayName: 'Jonas Berg', title: 'Marketing lead' },
  priya: { email: 'priya@acme.example', displayName: 'Priya Nair', title: 'Head of sales' },
  tomas: { email: 'tomas@acme.example', displayName: 'Tomás Rivera', title: 'Operations lead' },
  lena: { email: 'lena@acme.example', displayName: 'Lena Fischer', title: 'Designer' },
  sam: { email: 'sam@acme.example', displayName: 'Sam Whitlock', title: 'Support specialist' },
};

export const ACME = { name: 'Acme', code: 'ACME', admin: ACME_PEOPLE.mira, people: ACME_PEOPLE };

export type PersonKey = keyof typeof ACME_PEOPLE;
export type AcmePortal = SeededPortal<PersonKey>;

export function seedOrganization({ runAs, userIds, timeline }: AcmePortal): Promise<void> {
  return runAs('mira', timeline.getInstant(-19, '10:00'), async (actor) => {
    const management = await createDepartment(actor, { name: 'Management', parentId: null });
    const marketing = await createDepartment(actor, { name: 'Marketing', parentId: management.id });
    const sales = await createDepartment(actor, { name: 'Sales', parentId: management.id });
    const operations = await createDepartment(actor, {
      name: 'Operations',
      parentId: management.id,
    });
    const support = await createDepartment(actor, { name: 'Support', parentId: operations.id });

    const cards = [
      { userId: userIds.mira, department: management, managerId: null, office: 'Head office' },
      { userId: userIds.jonas, department: marketing, managerId: userIds.mira, office: 'Studio' },
      { userId: userIds.priya, department: sales, managerId: userIds.mira, office: 'Showroom' },
      { userId: userIds.tomas, department: operations, managerId: userIds.mira, office: 'Depot' },
      { userId: userIds.lena, department: marketing, managerId: userIds.jonas, office: 'Studio' },
      { userId: userIds.sam, department: support, managerId: userIds.tomas, office: 'Remote' },
    ];
    for (const [index, { userId, department, managerId, office }] of cards.entries()) {
      await updateMember(actor, userId, {
        departmentId: department.id,
        managerId,
        // 020 7946 0xxx is reserved for fiction.
        contactFields: { Phone: `+44 20 7946 010${index}`, Office: office },
      });
    }
  });
}
