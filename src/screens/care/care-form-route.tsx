import type { ComponentType, ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import type { CareType } from '@/domain/care/care-records';
import { loadCareSubject, type CareSubject } from '@/domain/care/care-subject';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { useCareParams, type CareParams } from './care-params';
import { OwnerChooser } from './owner-chooser';

export interface CareFormProps<Type extends CareType> {
  subject: CareSubject<Type>;
  params: CareParams;
}

interface CareFormRouteProps<Type extends CareType> {
  type: Type;
  Form: ComponentType<CareFormProps<Type>>;
}

/** Loads what the route's params refer to, and starts a new form when they change. */
export function CareFormRoute<Type extends CareType>(props: CareFormRouteProps<Type>): ReactNode {
  const { type, Form } = props;
  const params = useCareParams();
  const { id, animalId, enclosureId } = params;
  const query = useSnapshotQuery<CareSubject<Type> | null, [Type, Partial<CareParams>]>(
    loadCareSubject,
    type,
    { id, animalId, enclosureId },
  );

  return (
    <QueryView query={query} Frame={StateSheet}>
      {(subject) =>
        subject.ownerName === null ? (
          <OwnerChooser kind={type === 'healthEvent' ? 'health' : type} />
        ) : (
          <Form key={JSON.stringify(params)} subject={subject} params={params} />
        )
      }
    </QueryView>
  );
}
