import type { WidgetType } from '@deskfolk/contract';
import type { ComponentType } from 'react';
import type { ChatCard, ChatCardProps } from './chat-cards';
import { InterruptionCard } from './InterruptionCard';
import { ProgressCard } from './ProgressCard';
import { ProposalCard } from './ProposalCard';
import { ReadsCard } from './ReadsCard';
import { ReceiptCard } from './ReceiptCard';
import { RefusalCard } from './RefusalCard';
import { ResultCard } from './ResultCard';
import { WaitingCard } from './WaitingCard';
import { DecisionsWidget, EventsWidget, RunsWidget, UnreadWidget } from './widgets/ListWidgets';
import { TasksWidget } from './widgets/TasksWidget';

const CHAT_CARDS: { [Type in keyof ChatCardProps]: ComponentType<ChatCardProps[Type]> } = {
  reads: ReadsCard,
  proposal: ProposalCard,
  waiting: WaitingCard,
  receipt: ReceiptCard,
  progress: ProgressCard,
  interruption: InterruptionCard,
  result: ResultCard,
  refusal: RefusalCard,
};

export const WIDGET_CARDS: Record<WidgetType, ComponentType> = {
  tasks: TasksWidget,
  events: EventsWidget,
  unread: UnreadWidget,
  decisions: DecisionsWidget,
  agent_runs: RunsWidget,
};

export function ChatCardView<Type extends keyof ChatCardProps>({ card }: { card: ChatCard<Type> }) {
  const CardComponent: ComponentType<ChatCardProps[Type]> = CHAT_CARDS[card.type];
  // The key resets a card's state when a list recycles its cell for another run.
  return <CardComponent key={card.key} {...card.props} />;
}
