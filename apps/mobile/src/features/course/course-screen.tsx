import { useLocalSearchParams } from 'expo-router';

import { useCourseQuery } from '../../data/catalog/catalog-queries';
import { useRegistration } from '../../data/registrations/registration-hooks';
import { QueryState } from '../../ui/query-state';
import { StackScreen } from '../../ui/stack-screen';
import { CourseNotFound } from './course-not-found';
import { CourseSkeleton } from './course-skeleton';
import { RegisteredCourse } from './registered-course';
import { UnregisteredCourse } from './unregistered-course';

export function CourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const registration = useRegistration(id);
  if (registration) return <RegisteredCourse registration={registration} />;
  return <CatalogCourse courseId={id} />;
}

function CatalogCourse({ courseId }: { courseId: string }) {
  const courseQuery = useCourseQuery(courseId);
  if (courseQuery.data) return <UnregisteredCourse course={courseQuery.data} />;
  return (
    <StackScreen>
      <QueryState query={courseQuery} skeleton={<CourseSkeleton />}>
        {() => <CourseNotFound />}
      </QueryState>
    </StackScreen>
  );
}
