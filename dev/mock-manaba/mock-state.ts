import type { LmsItem } from '@campus/domain/lms/lms-item';
import { addDays, DAY_MS, toInstant, toLocalDate, type Instant } from '@campus/domain/time';

export const SAMPLE_CREDENTIALS = { userId: 's2610001', password: 'tsukuba-sample' };
export const CHANGED_PASSWORD = 'tsukuba-changed';

/** Responses other than the ordinary sign-in and list. */
export type MockFault =
  | 'consent'
  | 'one_time_code'
  | 'local_storage_after_password'
  | 'unauthorized_status'
  | 'stale_request'
  | 'maintenance'
  | 'no_response'
  | 'redirect_loop'
  | 'local_login_page'
  | 'password_form_on_manaba'
  | 'third_origin_redirect'
  | 'third_origin_redirect_after_password'
  | 'third_origin_password_action'
  | 'third_origin_saml_action'
  | 'truncated_list'
  | 'retired_page'
  | 'redirect_to_home'
  | 'oversized_page';

export type MockState = {
  password: string;
  items: LmsItem[];
  fault: MockFault | null;
  /** A session is valid only while this equals its value at sign-in. */
  sessionGeneration: number;
  nextItemNumber: number;
};

export type MockCommand =
  | { kind: 'reset'; now: Instant }
  | { kind: 'add_assignment'; now: Instant }
  | { kind: 'move_deadline'; now: Instant }
  | { kind: 'submit_assignment' }
  | { kind: 'change_password' }
  | { kind: 'expire_session' }
  | { kind: 'set_fault'; fault: MockFault | null };

export function createMockState(now: Instant): MockState {
  return {
    password: SAMPLE_CREDENTIALS.password,
    items: createSampleItems(now),
    fault: null,
    sessionGeneration: 0,
    nextItemNumber: 1,
  };
}

/** `move_deadline` and `submit_assignment` act on the first listed item. */
export function applyMockCommand(state: MockState, command: MockCommand): MockState {
  const sessionGeneration = state.sessionGeneration + 1;
  switch (command.kind) {
    case 'reset':
      return { ...createMockState(command.now), sessionGeneration };
    case 'add_assignment':
      return {
        ...state,
        items: [createAddedItem(state.nextItemNumber, command.now), ...state.items],
        nextItemNumber: state.nextItemNumber + 1,
      };
    case 'move_deadline':
      return {
        ...state,
        items: state.items.map((item, index) =>
          index === 0 ? { ...item, dueAt: (item.dueAt ?? command.now) + DAY_MS } : item,
        ),
      };
    case 'submit_assignment':
      return { ...state, items: state.items.slice(1) };
    case 'change_password':
      return {
        ...state,
        password:
          state.password === CHANGED_PASSWORD ? SAMPLE_CREDENTIALS.password : CHANGED_PASSWORD,
        sessionGeneration,
      };
    case 'expire_session':
      return { ...state, sessionGeneration };
    case 'set_fault':
      return { ...state, fault: command.fault, sessionGeneration };
  }
}

function createSampleItems(now: Instant): LmsItem[] {
  return [
    {
      externalId: 'course_3101_report_11',
      courseTitle: '情報理論',
      title: '第5回レポート（ハフマン符号）',
      dueAt: getDeadline(now, 0),
    },
    {
      externalId: 'course_3102_query_12',
      courseTitle: '微積分3',
      title: '小テスト：重積分と変数変換',
      dueAt: getDeadline(now, 2),
    },
    {
      externalId: 'course_3103_project_13',
      courseTitle: 'オブジェクト指向プログラミング',
      title: '最終課題：経路探索プログラム',
      dueAt: getDeadline(now, 12),
    },
    {
      externalId: 'course_3101_survey_14',
      courseTitle: '情報理論',
      title: '授業評価アンケート',
      dueAt: null,
    },
  ];
}

function createAddedItem(itemNumber: number, now: Instant): LmsItem {
  return {
    externalId: `course_3101_report_${100 + itemNumber}`,
    courseTitle: '情報理論',
    title: `追加レポート${itemNumber}`,
    dueAt: getDeadline(now, 3),
  };
}

function getDeadline(now: Instant, dayCount: number): Instant {
  return toInstant(addDays(toLocalDate(now), dayCount), '23:55');
}
