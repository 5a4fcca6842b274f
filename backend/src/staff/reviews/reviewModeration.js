import { Dependencies, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { reviews } from '../../database/schema/reviews.js';
import { conflict, notFound } from '../../http/refusal.js';
import { Notifier } from '../../notifications/notifier.js';
import { Realtime } from '../../realtime/realtime.js';
import { eraseReviewTexts } from '../../reviews/eraseReviewTexts.js';
import { getAuthorRole } from '../../reviews/reviews.presenter.js';
import { AuditLog } from '../audit/auditLog.js';

@Injectable()
@Dependencies(Database, AuditLog, Notifier, Realtime)
export class ReviewModeration {
  constructor(database, audit, notifier, realtime) {
    Object.assign(this, { database, audit, notifier, realtime });
  }

  /** Includes unpublished reviews. */
  async listReviews(bookingId) {
    const rows = await this.database.db
      .select()
      .from(reviews)
      .where(eq(reviews.bookingId, bookingId))
      .orderBy(reviews.createdAt, reviews.id);
    return rows.map((review) => ({
      id: review.id,
      authorRole: getAuthorRole(review),
      stars: review.stars,
      text: review.text,
      published: review.published,
      createdAt: review.createdAt,
    }));
  }

  removeText(staffEmail, reviewId, reason) {
    return this.audit.act(staffEmail, 'review_text_removed', async (tx) => {
      const hasId = eq(reviews.id, reviewId);
      const [review] = await tx.select().from(reviews).where(hasId).for('no key update');
      if (!review) throw notFound('review');
      if (!review.text) throw conflict('already_decided', 'This review has no text to remove.');

      const { authorId, subjectId, bookingId } = review;
      await eraseReviewTexts(tx, hasId);
      await this.notifier.notify(tx, {
        userId: authorId,
        kind: 'account',
        title: 'We removed the text of your review',
        body: `Your stars still count. Reason: ${reason}`,
        link: `/trips/${bookingId}`,
      });
      this.realtime.changed(tx, [authorId, subjectId], ['reviews']);
      return { userId: authorId, bookingId, note: reason };
    });
  }
}
