import type { User } from '@inkhall/core/protocol/accounts';
import { DATA_EPOCH_HEADER } from '@inkhall/core/protocol/capabilities';
import axios from 'axios';
import { delay } from 'es-toolkit';
import type { Account } from '../../../src/shared/api/account';
import { ApiError } from '../../../src/shared/api/ApiError';
import type { SocketListener } from '../../../src/shared/platform/transport';
import { hasOccurred, sampleLatencyMs } from './randomEvents';
import type { SimulatedServer } from './SimulatedServer';

const ABNORMAL_CLOSE_CODE = 1006;

/** Connects accounts to a SimulatedServer. It loses, delays and repeats requests, and drops sockets. */
export class SimulatedNetwork {
  faultProbability = 0.08;

  constructor(private readonly server: SimulatedServer) {}

  createAccount(user: User): Account {
    const hasBatchRoute = hasOccurred(0.8);
    const canUpgrade = hasOccurred(0.85);
    let { dataEpoch } = this.server;
    return {
      accountKey: user.id,
      baseUrl: 'https://localhost',
      user,
      httpClient: axios.create({ adapter: config => this.sendRequest(user, config) }),
      hasFeature: () => hasBatchRoute,
      getDataEpoch: () => dataEpoch,
      refreshCapabilities: async () => {
        const currentEpoch = this.server.dataEpoch;
        await delay(sampleLatencyMs());
        dataEpoch = currentEpoch;
      },
      openProjectSocket: async (_projectId, listener) =>
        this.openSocket(user, listener, canUpgrade),
    };
  }

  private hasFault() {
    return hasOccurred(this.faultProbability);
  }

  private async sendRequest(user: User, config) {
    const { url, params, headers, data } = config;
    const request = {
      url,
      params,
      dataEpoch: headers.get(DATA_EPOCH_HEADER),
      body: data && JSON.parse(data),
    };
    const isRequestLost = this.hasFault();
    const isRepeated = this.hasFault();
    const isResponseLost = this.hasFault();
    if (isRepeated) {
      this.deliverRequest(user, request);
    }
    const delivery = isRequestLost ? null : this.deliverRequest(user, request);
    const response = isResponseLost ? null : await delivery;
    await delay(sampleLatencyMs());
    if (response === null) {
      throw new ApiError('unreachable', 'No response');
    }
    if (response.status !== 200) {
      throw new ApiError('http', 'Refused', {
        status: response.status,
        body: response.data,
        retryAfterMs: null,
      });
    }
    return { ...response, headers: {}, config };
  }

  private async deliverRequest(user: User, request) {
    await delay(sampleLatencyMs());
    return this.server.handleRequest(user, request);
  }

  private openSocket({ id: userId }: User, listener: SocketListener, canUpgrade: boolean) {
    const { server } = this;
    let lastDeliveryTimeMs = 0;
    const deliverInOrder = (deliver: () => void) => {
      lastDeliveryTimeMs = Math.max(
        lastDeliveryTimeMs,
        Date.now() + Math.round(sampleLatencyMs() / 4),
      );
      setTimeout(deliver, lastDeliveryTimeMs - Date.now());
    };
    const member = {
      userId,
      sendMessage(message) {
        const text = JSON.stringify(message);
        deliverInOrder(() => listener.onMessage(text));
      },
      /** Half of the drops are silent, so that only the heartbeat detects them. */
      dropConnection() {
        server.roomMembers.delete(member);
        if (hasOccurred(0.5)) {
          deliverInOrder(() => listener.onClose(ABNORMAL_CLOSE_CODE));
        }
      },
    };

    if (canUpgrade && !this.hasFault()) {
      server.roomMembers.add(member);
      const room = { connectionId: userId, presence: [], presenter: null };
      member.sendMessage({ type: 'room_joined', ...room, ...server.getRoomState(userId) });
    } else {
      member.dropConnection();
    }
    return {
      send() {
        if (server.roomMembers.has(member)) {
          member.sendMessage({ type: 'pong', ...server.getRoomState(userId) });
        }
      },
      close: () => server.roomMembers.delete(member),
    };
  }
}
