import { MemberAvatar } from '@/components/Avatar';
import { LinkRow } from '@/components/LinkRow';
import { flattenMarkdown } from '@/lib/text';
import { LIMITS, type ProjectResult } from '@deskfolk/contract';
import { useByline } from './use-byline';

export function ResultRow({ result }: { result: ProjectResult }) {
  return (
    <LinkRow
      leading={<MemberAvatar id={result.agentId} />}
      title={flattenMarkdown(result.text.slice(0, LIMITS.titleLength))}
      subtitle={useByline(result)}
      href={`/results/${result.id}`}
    />
  );
}
