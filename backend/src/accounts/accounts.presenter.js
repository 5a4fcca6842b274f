import { Dependencies, Injectable } from '@nestjs/common';
import { publicName } from '@towfolk/domain/accounts';
import { PhotoLinks } from '../photos/photoLinks.js';

@Injectable()
@Dependencies(PhotoLinks)
export class AccountsPresenter {
  constructor(photoLinks) {
    this.photoLinks = photoLinks;
  }

  /** What anyone may see of a person. */
  person(user) {
    return {
      id: user.id,
      name: user.deletedAt ? 'Former member' : publicName(user.name),
      photoUrl: user.photoId && this.photoLinks.public(user.photoId).thumbUrl,
      verified: user.idStatus === 'verified',
      ratingAvg: user.ratingAvg,
      ratingCount: user.ratingCount,
      tripCount: user.tripCount,
      createdAt: user.createdAt,
    };
  }

  /** What a person, and staff, see of the account. */
  account(user) {
    return {
      ...this.person(user),
      name: user.name,
      email: user.email,
      phone: user.phone,
      idStatus: user.idStatus,
      idRejectReason: user.idRejectReason,
      idExpiresOn: user.idExpiresOn,
      idRenewalStatus: user.idRenewalStatus,
      payoutAccountId: user.payoutAccountId,
      suspended: Boolean(user.suspendedAt),
      suspensionReason: user.suspensionReason,
    };
  }

  /** What only the account's holder sees. */
  presentOwnAccount(user) {
    const { googleSub, pushTokens, towVehicle } = user;
    return { ...this.account(user), googleSub, pushTokens, towVehicle };
  }
}
