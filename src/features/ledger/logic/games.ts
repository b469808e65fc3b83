import { nameKey } from '@/text/names';

import type { Game } from './sessionSchemas';

export const CATEGORY_NAMES = { poker: 'Poker', casino: 'Casino' };
export const POKER_TYPE_NAMES = { cash: 'Cash', tournament: 'Tournament' };
export const VARIANT_NAMES = { holdem: "Hold'em", omaha: 'Omaha', other: 'Other' };
export const FORMAT_NAMES = { mtt: 'MTT', sng: 'Sit & Go' };
export const VENUE_NAMES = { live: 'Live', online: 'Online' };
export const CASINO_GAME_NAMES = {
  blackjack: 'Blackjack',
  slots: 'Slots',
  roulette: 'Roulette',
  baccarat: 'Baccarat',
  craps: 'Craps',
  other: 'Other',
};

function variantName({ pokerVariant }: Game): string {
  return pokerVariant && pokerVariant !== 'other' ? VARIANT_NAMES[pokerVariant] : 'Other poker';
}

/** The key that filters and the By game table group on. */
export function gameTypeOf(game: Game): string {
  if (game.customGameName) return `custom:${nameKey(game.customGameName)}`;
  return game.casinoGame ?? game.tournamentFormat ?? game.pokerVariant ?? game.category;
}

/** "Hold'em cash", "MTT" or "Blackjack". */
export function gameTypeName(game: Game): string {
  if (game.casinoGame) return game.customGameName ?? CASINO_GAME_NAMES[game.casinoGame];
  return game.tournamentFormat ? FORMAT_NAMES[game.tournamentFormat] : `${variantName(game)} cash`;
}

/** What a player calls one session: "1/2 Hold'em", "Omaha MTT" or "Blackjack". */
export function gameTitle(game: Game): string {
  if (game.stakes) return `${game.stakes} ${variantName(game)}`;
  return game.tournamentFormat ? `${variantName(game)} ${gameTypeName(game)}` : gameTypeName(game);
}
